import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { Modal } from 'react-native';
import ThemeRoot from './ThemeRoot';

/** Covers the whole window while mounted. Android's back calls `onClose`. */
const AppModal = ({ label, className, onClose, children }) => (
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

export default AppModal;
