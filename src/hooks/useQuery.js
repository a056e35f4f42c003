import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useCurrentDate } from '../context/ClockContext';
import { useServices } from '../context/ServicesContext';
import { selectDataVersion } from '../store/dataVersionSlice';

/**
 * Runs `query(transaction, currentDate)` while the screen is focused, and again
 * after each write and each change of date. `query` must keep its identity
 * between renders. A reload keeps the previous `data` until it settles.
 */
export const useQuery = query => {
  const { database, logger } = useServices();
  const isFocused = useIsFocused();
  // A write must not render the screens that are out of sight.
  const dataVersion = useSelector(storeState =>
    isFocused ? selectDataVersion(storeState) : null,
  );
  const currentDate = useCurrentDate();
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState({ isLoading: true });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let isCurrent = true;
    const handleResult = result => {
      if (isCurrent) {
        setState({ isLoading: false, ...result });
      }
    };
    database
      .transaction(transaction => query(transaction, currentDate))
      .then(
        data => handleResult({ data }),
        error => {
          logger.logError(error);
          handleResult({ error });
        },
      );
    return () => {
      isCurrent = false;
    };
  }, [
    database,
    logger,
    query,
    isFocused,
    dataVersion,
    currentDate,
    retryCount,
  ]);

  return { ...state, retry: () => setRetryCount(count => count + 1) };
};
