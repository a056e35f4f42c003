import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { useOperation } from '../../hooks/useOperation';
import { updateSettings } from '../../operations/settings';

const HideSetupButton = () => {
  const navigation = useNavigation();
  const [saveSettings] = useOperation(updateSettings);
  const [dialog, openDialog] = useConfirmDialog();

  const handleConfirm = async () => {
    const { status } = await saveSettings({ setupHidden: true });
    if (status === 'succeeded') {
      navigation.goBack();
    }
  };

  const handlePress = () =>
    openDialog({
      title: 'Hide these steps?',
      message:
        'They will no longer show on Today. You can still do each one in Memory Tools or Settings.',
      icon: faEyeSlash,
      cancelLabel: 'Keep them',
      confirmLabel: 'Hide',
      isDestructive: false,
      onConfirm: handleConfirm,
    });

  return (
    <>
      <Button
        label="Hide these steps"
        variant="link"
        isSmall
        onPress={handlePress}
      />
      {dialog}
    </>
  );
};

export default HideSetupButton;
