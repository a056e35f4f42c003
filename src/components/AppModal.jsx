import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { Keyboard, Modal } from 'react-native';
import ThemeRoot from './ThemeRoot';

/** Covers the whole window while mounted. Android's back calls `onClose`. */
const AppModal = ({ label, className, onClose, children }) => {
  // The keyboard of the screen below would cover the modal's buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* The modal covers the tab bar, so its content needs the bottom inset. */}
      <BottomTabBarHeightContext value={undefined}>
        <ThemeRoot className={className}>{children}</ThemeRoot>
      </BottomTabBarHeightContext>
    </Modal>
  );
};

export default AppModal;
