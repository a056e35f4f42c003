import { AccessibilityInfo, Dimensions, Platform } from 'react-native';

const getFontScale = () => Dimensions.get('window').fontScale;

export const accessibility = {
  screenReaderName: Platform.OS === 'ios' ? 'VoiceOver' : 'TalkBack',

  getFontScale,

  /**
   * Calls `listener` with one or more of `isScreenReaderEnabled`,
   * `isReduceMotionEnabled` and `fontScale`: once they are known, then on each
   * change. Returns the unsubscribe function.
   */
  subscribe: listener => {
    const handleScreenReader = isScreenReaderEnabled =>
      listener({ isScreenReaderEnabled });
    const handleReduceMotion = isReduceMotionEnabled =>
      listener({ isReduceMotionEnabled });

    AccessibilityInfo.isScreenReaderEnabled().then(handleScreenReader);
    AccessibilityInfo.isReduceMotionEnabled().then(handleReduceMotion);
    const subscriptions = [
      AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        handleScreenReader,
      ),
      AccessibilityInfo.addEventListener(
        'reduceMotionChanged',
        handleReduceMotion,
      ),
      Dimensions.addEventListener('change', () =>
        listener({ fontScale: getFontScale() }),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },

  /** Silent unless a screen reader is running. */
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),

  /** Moves the screen reader's focus to the mounted host component `element`. */
  focus: element => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
