import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';
import { finishRestore, restoreBackup } from '../../operations/restoreBackup';
import { useOperationProgress } from './useOperationProgress';

/** `status` is 'idle', 'restoring', 'restored', 'failed' or 'settingsFailed'. */
export const useBackupRestore = backup => {
  const [runRestore, isRestoring, percent] =
    useOperationProgress(restoreBackup);
  const [runFinish, isFinishing] = useOperation(finishRestore);
  const [status, setStatus] = useState('idle');

  const startRestore = async () => {
    // After the commit only the last steps are retried, because the notice for
    // 'failed' says that nothing has changed.
    const result = await (status === 'settingsFailed'
      ? runFinish(backup)
      : runRestore({ backup }));
    if (result.status !== 'ignored') {
      setStatus(result.value ?? 'failed');
    }
  };

  return {
    status: isRestoring || isFinishing ? 'restoring' : status,
    percent,
    startRestore,
  };
};
