/**
 * Loads the real adapter and Notifee for `platform` on a mocked native module,
 * so that Notifee's validators run. Notifee reads both on import.
 */
export const loadNotificationAdapter = platform => {
  jest.resetModules();
  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn(),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  const reactNative = require('react-native');
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  jest.spyOn(reactNative.AppRegistry, 'registerHeadlessTask');
  return {
    nativeModule,
    reactNative,
    notifee: require('@notifee/react-native'),
    notifications: require('../src/services/notifications').notifications,
  };
};
