import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ThemeRoot from './ThemeRoot';

// iOS limits a modal to portrait by default, and tablets rotate.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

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
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      {/* The modal covers the tab bar, so its content needs the bottom inset. */}
      <BottomTabBarHeightContext value={undefined}>
        <ThemeRoot className={`flex-1 ${className}`}>
          {/* A flattened view would not receive VoiceOver's escape gesture. */}
          <View
            collapsable={false}
            className="flex-1"
            onAccessibilityEscape={onClose}
          >
            {/* Under a message, the screen's provider has no bottom inset. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </View>
        </ThemeRoot>
      </BottomTabBarHeightContext>
    </Modal>
  );
};

export default AppModal;
