import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';
import { openBackup, pickBackupFile } from '../../operations/openBackup';

/**
 * Returns `[file, chooseFile]`. `file` is the result of `openBackup`, or has the
 * status 'intro', 'checking' or 'failed'. A canceled picker leaves it unchanged.
 */
export const useBackupFile = () => {
  const [runPick] = useOperation(
    pickBackupFile,
    "Couldn't show your files. Please try again.",
  );
  const [runOpen] = useOperation(openBackup, null);
  const [file, setFile] = useState({ status: 'intro' });

  const chooseFile = async () => {
    const { value: pickedFile } = await runPick();
    if (pickedFile?.status === 'picked') {
      setFile({ status: 'checking' });
      const { status, value } = await runOpen(pickedFile);
      setFile(status === 'succeeded' ? value : { status: 'failed' });
    }
  };

  return [file, chooseFile];
};
