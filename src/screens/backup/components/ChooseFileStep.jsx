import { useState } from 'react';
import { useOperation } from '../../../hooks/useOperation';
import { openBackup, pickBackupFile } from '../../../operations/openBackup';
import { getFileNotice } from '../fileNotices';
import NoticeScreen from './NoticeScreen';

/** Asks for a file until one is valid, then passes the result of `openBackup` to `onOpen`. */
const ChooseFileStep = ({ title, onOpen }) => {
  const [runPick] = useOperation(
    pickBackupFile,
    "Couldn't show your files. Please try again.",
  );
  const [runOpen] = useOperation(openBackup, null);
  const [fileState, setFileState] = useState({ status: 'intro' });

  const handleChoose = async () => {
    const { value: pickedFile } = await runPick();
    if (pickedFile?.status !== 'picked') {
      return;
    }
    setFileState({ status: 'checking' });
    const { value: result = { status: 'failed' } } = await runOpen(pickedFile);
    if (result.status === 'valid') {
      onOpen(result);
    } else {
      setFileState(result);
    }
  };

  return (
    <NoticeScreen
      title={title}
      notice={getFileNotice(fileState)}
      onPress={handleChoose}
    />
  );
};

export default ChooseFileStep;
