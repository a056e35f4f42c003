import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { selectDataVersion } from '../store/dataVersionSlice';

/**
 * Runs `query(transaction, parameters)` while the screen is focused, and again
 * after each write and each change of `parameters`, which must be JSON values.
 * A reload keeps the previous `data` until it settles.
 */
export const useQuery = (query, parameters = {}) => {
  const { database, logger } = useServices();
  const isFocused = useIsFocused();
  // A write must not render the unfocused screens.
  const dataVersion = useSelector(storeState =>
    isFocused ? selectDataVersion(storeState) : null,
  );
  const [retryCount, setRetryCount] = useState(0);
  const [state, setState] = useState({ isLoading: true });
  // The effect compares `parameters` by value.
  const parametersJson = JSON.stringify(parameters);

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
      .transaction(transaction =>
        query(transaction, JSON.parse(parametersJson)),
      )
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
    parametersJson,
    isFocused,
    dataVersion,
    retryCount,
  ]);

  return { ...state, retry: () => setRetryCount(count => count + 1) };
};
