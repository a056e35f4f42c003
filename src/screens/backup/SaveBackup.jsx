import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useOperation } from '../../hooks/useOperation';
import { saveBackup } from '../../operations/saveBackup';
import NoticeScreen from './components/NoticeScreen';
import { SAVE_NOTICES } from './saveNotices';

const FINAL_STATUSES = ['saved', 'savedWithoutPhotos', 'recordsTooLarge'];

const SaveBackup = () => {
  const navigation = useNavigation();
  const [runSave, isSaving] = useOperation(saveBackup, null);
  const [status, setStatus] = useState('intro');

  // The system's picker must not open over another screen or a dialog.
  usePreventRemove(isSaving, () => {});

  const handleSave = async () => {
    const includesPhotos = status !== 'photosTooLarge';
    const { status: operationStatus, value } = await runSave({
      includesPhotos,
    });
    if (operationStatus !== 'succeeded') {
      setStatus('failed');
    } else if (value === 'saved' && !includesPhotos) {
      setStatus('savedWithoutPhotos');
    } else if (value !== 'canceled') {
      setStatus(value);
    }
  };

  return (
    <NoticeScreen
      title="Save a backup"
      notice={SAVE_NOTICES[isSaving ? 'saving' : status]}
      onPress={FINAL_STATUSES.includes(status) ? navigation.goBack : handleSave}
    />
  );
};

export default SaveBackup;
