import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';

/**
 * `useOperation` for an operation that takes `onProgress` among its options. It
 * shows no error message, and returns `[runOperation, isRunning, percent]`.
 */
export const useOperationProgress = operation => {
  const [runOperation, isRunning] = useOperation(operation, null);
  const [percent, setPercent] = useState(0);

  const runWithProgress = options => {
    setPercent(0);
    return runOperation({
      ...options,
      onProgress: fraction => setPercent(Math.round(fraction * 100)),
    });
  };

  return [runWithProgress, isRunning, percent];
};
