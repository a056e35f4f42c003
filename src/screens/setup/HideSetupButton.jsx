import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';

const HideSetupButton = () => {
  const navigation = useNavigation();
  const [saveSettings] = useOperation(updateSettings);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = async () => {
    setIsConfirming(false);
    const { status } = await saveSettings({ setupHidden: true });
    if (status === 'succeeded') {
      navigation.goBack();
    }
  };

  return (
    <>
      <Button
        label="Hide these steps"
        variant="link"
        isSmall
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Hide these steps?"
          message="They will leave Today. You can still do each one in Memory Tools or Settings."
          icon={faEyeSlash}
          cancelLabel="Keep them"
          confirmLabel="Hide"
          isDestructive={false}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default HideSetupButton;
