export const createFakeAccessibility = device => ({
  screenReaderName: 'VoiceOver',
  getFontScale: () => device.fontScale,
  subscribe: listener => {
    const { isScreenReaderEnabled, isReduceMotionEnabled } = device;
    listener({ isScreenReaderEnabled, isReduceMotionEnabled });
    return () => {};
  },
  announce: text => {
    if (device.isScreenReaderEnabled) {
      device.announcements.push(text);
    }
  },
  focus: element => {
    device.focusedElement = element;
  },
});
