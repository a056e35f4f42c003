import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import AppModal from '../AppModal';
import BackHeader from '../BackHeader';
import Button from '../Button';
import Screen from '../Screen';

/** A full page for choosing one value. `confirmLabel` adds a pinned button. */
const PickerModal = ({
  title,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}) => {
  const titleRef = useAccessibilityFocus(title);

  return (
    <AppModal label={title} className="bg-page" onClose={onCancel}>
      <Screen
        key={title}
        hasMoreButton
        header={
          <BackHeader title={title} titleRef={titleRef} onBack={onCancel} />
        }
        footer={
          confirmLabel && (
            <Button
              label={confirmLabel}
              debounce="confirm"
              onPress={onConfirm}
            />
          )
        }
      >
        {children}
      </Screen>
    </AppModal>
  );
};

export default PickerModal;
