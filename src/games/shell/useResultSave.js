import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';
import { recordGameResult } from '../../operations/games';

/**
 * Returns `[saveState, saveResult]`. `saveState` is `{ result, status, nextLevel }`,
 * where `status` is 'saving', 'succeeded' or 'failed'.
 */
export const useResultSave = () => {
  const [runRecordResult] = useOperation(recordGameResult, null);
  const [saveState, setSaveState] = useState(null);

  const saveResult = async result => {
    setSaveState({ result, status: 'saving' });
    const { status, value: nextLevel } = await runRecordResult(result);
    if (status !== 'ignored') {
      setSaveState({ result, status, nextLevel });
    }
  };

  return [saveState, saveResult];
};
