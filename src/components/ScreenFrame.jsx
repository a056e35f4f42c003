import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ContentColumn from './ContentColumn';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/**
 * Keeps a scrolling child clear of the system bars and the keyboard, between a
 * pinned `header` and a pinned `footer`.
 */
const ScreenFrame = ({
  header,
  footer,
  hasTopInset = true,
  hasFooterDivider = false,
  isOpaque = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = hasTopInset ? insets.top : 0;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android does not resize the window, so it needs padding too.
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-paddingBottom}
      style={styles.fill}
    >
      <View
        className={`flex-1 ${isOpaque ? 'bg-page' : 'bg-transparent'}`}
        style={{ paddingTop, paddingBottom }}
      >
        {header && (
          <ContentColumn className="pb-1.5 pt-3">{header}</ContentColumn>
        )}
        {children}
        {hasFooterDivider && <View className="mb-1 h-px bg-outline" />}
        {footer && (
          <ContentColumn
            className={`gap-3 pt-2 ${hasTabBar ? 'pb-1' : 'pb-3'}`}
          >
            {footer}
          </ContentColumn>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

export default ScreenFrame;
