import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import AppModal from '../AppModal';
import BackHeader from '../BackHeader';
import Button from '../Button';
import Screen from '../Screen';

/** A full page for choosing one value, above a pinned confirming button. */
const PickerModal = ({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}) => {
  const titleRef = useAccessibilityFocus();

  return (
    <AppModal label={title} className="bg-page" onClose={onCancel}>
      <Screen
        hasMoreButton
        header={
          <BackHeader title={title} titleRef={titleRef} onBack={onCancel} />
        }
        footer={
          <Button label={confirmLabel} debounce="confirm" onPress={onConfirm} />
        }
      >
        {children}
      </Screen>
    </AppModal>
  );
};

export default PickerModal;
