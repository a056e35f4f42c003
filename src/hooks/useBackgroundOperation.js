import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';

/**
 * Returns a function that starts `operation` and only logs its failure. It is
 * for work that the user did not ask for and that the next launch repeats.
 */
export const useBackgroundOperation = operation => {
  const dispatch = useDispatch();
  const { logger } = useServices();

  return useCallback(() => {
    dispatch(operation()).catch(logger.logError);
  }, [dispatch, logger, operation]);
};
