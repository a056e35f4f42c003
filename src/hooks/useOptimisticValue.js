import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useOperation } from './useOperation';
import { useStableCallback } from './useStableCallback';

/**
 * Shows the result of a write, such as a tick, before its query reloads. Returns
 * `[value, changeValue]`. `changeValue(expectedValue, ...parameters)`
 * runs `operation(...parameters)` and resolves like `useOperation`. `value` is
 * `expectedValue` until the write fails, or until `storedValue`, a JSON value,
 * changes after it. Each row needs its own instance, with a React key that
 * includes its date.
 */
export const useOptimisticValue = (storedValue, operation) => {
  const [runOperation, isRunning] = useOperation(operation);
  const [pendingChange, setPendingChange] = useState(null);
  // Another screen can undo the write before this one has reloaded.
  const sourceKey = JSON.stringify([storedValue, useIsFocused()]);
  const [previousSourceKey, setPreviousSourceKey] = useState(sourceKey);

  if (sourceKey !== previousSourceKey) {
    setPreviousSourceKey(sourceKey);
    if (!isRunning) {
      setPendingChange(null);
    }
  }

  // A dialog can call this long after the render that opened it.
  const changeValue = useStableCallback(
    async (expectedValue, ...parameters) => {
      if (isRunning) {
        return { status: 'ignored' };
      }
      setPendingChange({ expectedValue });
      const result = await runOperation(...parameters);
      if (result.status === 'failed') {
        setPendingChange(null);
      }
      return result;
    },
  );

  return [
    pendingChange ? pendingChange.expectedValue : storedValue,
    changeValue,
  ];
};
