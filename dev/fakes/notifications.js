import { injectAsyncFaults } from './faults';

export const createFakeNotifications = device => ({
  isDeliveryInexact: true,
  setDeliveryListener: listener => {
    device.deliveryListener = listener;
  },
  ...injectAsyncFaults(device, 'notifications', {
    requestPermission: () => {
      device.permissionRequestCount++;
      device.hasNotificationPermission ||= device.grantsNotificationPermission;
      return device.hasNotificationPermission;
    },
    hasPermission: () => device.hasNotificationPermission,
    scheduleReminder: reminder => {
      if (reminder.date.getTime() <= Date.now()) {
        throw new Error(
          `date=${reminder.date.toISOString()} is not in the future`,
        );
      }
      device.reminder = reminder;
    },
    cancelReminder: () => {
      device.reminder = null;
    },
    openSystemSettings: () => {
      device.systemSettingsOpenCount++;
    },
  }),
});
