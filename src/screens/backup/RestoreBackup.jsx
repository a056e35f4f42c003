import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';
import { restoreBackup, restoreSettings } from '../../operations/restoreBackup';
import NoticeScreen from './components/NoticeScreen';
import PreviewStep from './components/PreviewStep';
import RestoredStep from './components/RestoredStep';
import { getFileNotice } from './fileNotices';
import { RESTORE_NOTICES } from './restoreNotices';
import { useBackupFile } from './useBackupFile';

const TITLE = 'Restore a backup';

const RestoreBackup = () => {
  const [runRestore, isRestoringAll] = useOperation(restoreBackup, null);
  const [runSettingsRestore, isRestoringSettings] =
    useOperation(restoreSettings);
  const [file, chooseFile] = useBackupFile();
  const [status, setStatus] = useState('preview');
  const isRestoring = isRestoringAll || isRestoringSettings;

  usePreventRemove(isRestoring, () => {});

  const handleRestore = async () => {
    // After the commit only the settings are retried, because the notice for
    // 'failed' says that nothing has changed.
    const runOperation =
      status === 'settingsFailed' ? runSettingsRestore : runRestore;
    const result = await runOperation(file.backup);
    setStatus(result.status === 'succeeded' ? result.value : 'failed');
  };

  if (file.status !== 'valid') {
    return (
      <NoticeScreen
        title={TITLE}
        notice={getFileNotice(file)}
        onPress={chooseFile}
      />
    );
  }
  if (isRestoring) {
    return <NoticeScreen title={TITLE} notice={RESTORE_NOTICES.restoring} />;
  }
  if (status === 'preview') {
    return (
      <PreviewStep
        title={TITLE}
        backup={file.backup}
        lossSummary={file.lossSummary}
        onConfirm={handleRestore}
        onChooseFile={chooseFile}
      />
    );
  }
  if (status === 'restored') {
    return (
      <RestoredStep title={TITLE} disablesReminder={file.disablesReminder} />
    );
  }
  return (
    <NoticeScreen
      title={TITLE}
      notice={RESTORE_NOTICES[status]}
      onPress={handleRestore}
    />
  );
};

export default RestoreBackup;
