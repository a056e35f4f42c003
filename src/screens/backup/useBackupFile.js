import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOperation } from '../../hooks/useOperation';
import {
  closeBackup,
  openBackup,
  pickBackupFile,
} from '../../operations/openBackup';
import { useOperationProgress } from './useOperationProgress';

/**
 * `file` is the result of `openBackup`, or has the status 'intro', 'checking' or
 * 'failed'. A canceled picker leaves it unchanged.
 */
export const useBackupFile = () => {
  const dispatch = useDispatch();
  const [runPick] = useOperation(
    pickBackupFile,
    "Couldn't show your files. Please try again.",
  );
  const [runOpen, isChecking, percent] = useOperationProgress(openBackup);
  const [file, setFile] = useState({ status: 'intro' });

  const closeFile = useCallback(() => {
    if (file.backup) {
      dispatch(closeBackup(file.backup));
    }
  }, [dispatch, file.backup]);

  const chooseFile = async () => {
    const { value: pickedFile } = await runPick();
    if (pickedFile?.status === 'picked') {
      closeFile();
      const { value } = await runOpen({ pickedFile });
      setFile(value ?? { status: 'failed' });
    }
  };

  return {
    file: isChecking ? { status: 'checking' } : file,
    percent,
    chooseFile,
    closeFile,
  };
};
