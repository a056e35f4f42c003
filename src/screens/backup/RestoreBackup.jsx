import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { usePreventLeave } from '../../hooks/usePreventLeave';
import NoticeScreen from './components/NoticeScreen';
import PreviewStep from './components/PreviewStep';
import RestoredStep from './components/RestoredStep';
import { getFileNotice } from './fileNotices';
import { RESTORE_NOTICES } from './restoreNotices';
import { useBackupFile } from './useBackupFile';
import { useBackupRestore } from './useBackupRestore';
import { useBackupSave } from './useBackupSave';

const TITLE = 'Restore a backup';

const RestoreBackup = () => {
  const navigation = useNavigation();
  const { file, percent, chooseFile, closeFile } = useBackupFile();
  const restore = useBackupRestore(file.backup);
  const save = useBackupSave();
  const [isSaveStep, setIsSaveStep] = useState(false);
  const isLeavePrevented =
    isSaveStep || file.status === 'checking' || restore.status === 'restoring';

  const handleReturnToPreview = () => {
    if (!save.isSaving) {
      setIsSaveStep(false);
    }
  };

  usePreventLeave(isLeavePrevented, handleReturnToPreview);

  useEffect(() => {
    if (!isLeavePrevented) {
      return navigation.addListener('beforeRemove', closeFile);
    }
  }, [navigation, isLeavePrevented, closeFile]);

  if (file.status !== 'valid') {
    return (
      <NoticeScreen
        title={TITLE}
        notice={getFileNotice(file)}
        percent={percent}
        onPress={chooseFile}
      />
    );
  }
  if (isSaveStep) {
    const savedNotice = save.omitsPhotos
      ? RESTORE_NOTICES.savedFirstWithoutPhotos
      : RESTORE_NOTICES.savedFirst;
    return (
      <NoticeScreen
        title="Save a backup"
        notice={save.isSaved ? savedNotice : save.notice}
        percent={save.percent}
        onPress={save.isSaved ? handleReturnToPreview : save.startSave}
      />
    );
  }
  if (restore.status === 'idle') {
    return (
      <PreviewStep
        title={TITLE}
        backup={file.backup}
        effects={file.effects}
        isPhoneSaved={save.isSaved}
        onSaveFirst={() => setIsSaveStep(true)}
        onConfirm={restore.startRestore}
        onChooseFile={chooseFile}
      />
    );
  }
  if (restore.status === 'restored') {
    return (
      <RestoredStep
        title={TITLE}
        disablesReminder={file.effects.disablesReminder}
      />
    );
  }
  return (
    <NoticeScreen
      title={TITLE}
      notice={RESTORE_NOTICES[restore.status]}
      percent={restore.percent}
      onPress={restore.startRestore}
    />
  );
};

export default RestoreBackup;
