import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

// A trigger replaces the one with the same id, so at most one exists.
const REMINDER_ID = 'daily-reminder';

// Android can block the reminder's channel while the app stays authorized.
const isReminderAllowed = async ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(REMINDER_ID));

export const notifications = {
  /** Android can deliver an inexact alarm up to an hour late. */
  isDeliveryInexact: Platform.OS === 'android',

  requestPermission: async () =>
    isReminderAllowed(await notifee.requestPermission()),

  hasPermission: async () =>
    isReminderAllowed(await notifee.getNotificationSettings()),

  /** Repeats daily from `date`, which must be a future `Date`. */
  scheduleReminder: async ({ title, body, date }) => {
    const channelId = await notifee.createChannel({
      id: REMINDER_ID,
      name: 'Daily reminder',
      sound: 'default',
    });
    await notifee.createTriggerNotification(
      {
        id: REMINDER_ID,
        title,
        body,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
        ios: { sound: 'default' },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: date.getTime(),
        repeatFrequency: RepeatFrequency.DAILY,
        // An inexact alarm needs no permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  },

  cancelReminder: () => notifee.cancelTriggerNotification(REMINDER_ID),

  /** Calls `listener` after each delivery, in the background too. Call once. */
  setDeliveryListener: listener => {
    const handleEvent = async ({ type }) => {
      if (type === EventType.DELIVERED) {
        await listener();
      }
    };
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },

  openSystemSettings: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
};
