import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';
import { restoreBackup, restoreSettings } from '../../operations/restoreBackup';
import ChooseFileStep from './components/ChooseFileStep';
import NoticeScreen from './components/NoticeScreen';
import PreviewStep from './components/PreviewStep';
import RestoredStep from './components/RestoredStep';
import { RESTORE_NOTICES } from './restoreNotices';

const TITLE = 'Restore a backup';

const RestoreBackup = () => {
  const [runRestore, isRestoringAll] = useOperation(restoreBackup, null);
  const [runSettingsRestore, isRestoringSettings] =
    useOperation(restoreSettings);
  const [openedFile, setOpenedFile] = useState(null);
  const [status, setStatus] = useState('preview');
  const isRestoring = isRestoringAll || isRestoringSettings;

  usePreventRemove(isRestoring, () => {});

  const handleRestore = async () => {
    // After the commit only the settings are retried, because the notice for
    // 'failed' says that nothing has changed.
    const runOperation =
      status === 'settingsFailed' ? runSettingsRestore : runRestore;
    const { isSuccess, value } = await runOperation(openedFile.backup);
    setStatus(isSuccess ? value : 'failed');
  };

  if (!openedFile) {
    return <ChooseFileStep title={TITLE} onOpen={setOpenedFile} />;
  }
  if (isRestoring) {
    return <NoticeScreen title={TITLE} notice={RESTORE_NOTICES.restoring} />;
  }
  if (status === 'preview') {
    return (
      <PreviewStep
        title={TITLE}
        backup={openedFile.backup}
        lossSummary={openedFile.lossSummary}
        onConfirm={handleRestore}
        onDiscard={() => setOpenedFile(null)}
      />
    );
  }
  if (status === 'restored') {
    return (
      <RestoredStep
        title={TITLE}
        disablesReminder={openedFile.disablesReminder}
      />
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
