import { useCallback, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import { hideMessage, showErrorMessage } from '../utils/messages';

const SAVE_ERROR_MESSAGE = "Couldn't save that. Please try again.";

/**
 * Returns `[runOperation, isRunning]` for the thunk creator `operation`.
 * `runOperation` never rejects. It resolves `{ status: 'succeeded', value }`,
 * the status 'failed', or 'ignored' for a call while one is running. A failure
 * shows `errorMessage` (`null` for none), and a retry hides that message.
 */
export const useOperation = (operation, errorMessage = SAVE_ERROR_MESSAGE) => {
  const dispatch = useDispatch();
  const { logger } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because two presses can arrive before the next render.
  const statusRef = useRef('idle');

  const runOperation = useCallback(
    async (...parameters) => {
      if (statusRef.current === 'running') {
        return { status: 'ignored' };
      }
      if (statusRef.current === 'failed') {
        hideMessage();
      }
      statusRef.current = 'running';
      setIsRunning(true);
      try {
        const value = await dispatch(operation(...parameters));
        statusRef.current = 'idle';
        return { status: 'succeeded', value };
      } catch (error) {
        statusRef.current = 'failed';
        logger.logError(error);
        if (errorMessage) {
          showErrorMessage(errorMessage);
        }
        return { status: 'failed' };
      } finally {
        setIsRunning(false);
      }
    },
    [dispatch, logger, operation, errorMessage],
  );

  return [runOperation, isRunning];
};
