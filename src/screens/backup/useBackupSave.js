import { useState } from 'react';
import { saveBackup } from '../../operations/saveBackup';
import { SAVE_NOTICES } from './saveNotices';
import { useOperationProgress } from './useOperationProgress';

/** The state of saving a backup. A canceled picker leaves the `notice` unchanged. */
export const useBackupSave = () => {
  const [runSave, isSaving, percent] = useOperationProgress(saveBackup);
  const [status, setStatus] = useState('intro');

  const startSave = async () => {
    const includesPhotos = status !== 'tooLarge';
    const result = await runSave({ includesPhotos });
    if (result.status === 'failed') {
      setStatus('failed');
    } else if (result.value === 'tooLarge') {
      setStatus('tooLarge');
    } else if (result.value === 'saved') {
      setStatus(includesPhotos ? 'saved' : 'savedWithoutPhotos');
    }
  };

  return {
    notice: SAVE_NOTICES[isSaving ? 'saving' : status],
    percent,
    isSaving,
    isSaved: status === 'saved' || status === 'savedWithoutPhotos',
    omitsPhotos: status === 'savedWithoutPhotos',
    startSave,
  };
};
