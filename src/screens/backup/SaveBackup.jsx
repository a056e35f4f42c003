import { useNavigation } from '@react-navigation/native';
import { usePreventLeave } from '../../hooks/usePreventLeave';
import NoticeScreen from './components/NoticeScreen';
import { useBackupSave } from './useBackupSave';

const SaveBackup = () => {
  const navigation = useNavigation();
  const { notice, percent, isSaving, isSaved, startSave } = useBackupSave();

  // The system's picker must not open over another screen or a dialog.
  usePreventLeave(isSaving);

  return (
    <NoticeScreen
      title="Save a backup"
      notice={notice}
      percent={percent}
      onPress={isSaved ? navigation.goBack : startSave}
    />
  );
};

export default SaveBackup;
