import { loadNotificationAdapter } from '../../test/loadNotificationAdapter';

const REMINDER = {
  title: 'Memory Porch',
  body: 'Your daily session is ready.',
  date: new Date('2027-01-09T09:00:00-05:00'),
};

let reactNative;
let notifee;
let nativeModule;
let notifications;

const loadAdapter = platform => {
  ({ reactNative, notifee, nativeModule, notifications } =
    loadNotificationAdapter(platform));
};

const emitForegroundEvent = type =>
  reactNative.DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: {},
  });

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => loadAdapter(platform));

  describe.each([
    { name: 'undetermined', authorizationStatus: -1, expected: false },
    { name: 'denied', authorizationStatus: 0, expected: false },
    { name: 'authorized', authorizationStatus: 1, expected: true },
    { name: 'provisional', authorizationStatus: 2, expected: true },
  ])('with the permission $name', ({ authorizationStatus, expected }) => {
    test(`requestPermission resolves ${expected}`, async () => {
      nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

      expect(await notifications.requestPermission()).toBe(expected);
    });

    test(`hasPermission resolves ${expected}`, async () => {
      nativeModule.getNotificationSettings.mockResolvedValue({
        authorizationStatus,
      });

      expect(await notifications.hasPermission()).toBe(expected);
    });
  });

  test('schedules a daily trigger under a fixed id', async () => {
    await notifications.scheduleReminder(REMINDER);

    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'daily-reminder',
        title: REMINDER.title,
        body: REMINDER.body,
      }),
      expect.objectContaining({
        timestamp: REMINDER.date.getTime(),
        repeatFrequency: notifee.RepeatFrequency.DAILY,
      }),
    );
  });

  test('rejects a date that is not in the future', async () => {
    const reminder = { ...REMINDER, date: new Date() };

    await expect(notifications.scheduleReminder(reminder)).rejects.toThrow(
      'must be in the future',
    );
  });

  test('calls the delivery listener in the foreground', () => {
    const listener = jest.fn();
    notifications.setDeliveryListener(listener);

    emitForegroundEvent(notifee.EventType.DELIVERED);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not call the delivery listener when a trigger is created', () => {
    const listener = jest.fn();
    notifications.setDeliveryListener(listener);

    emitForegroundEvent(notifee.EventType.TRIGGER_NOTIFICATION_CREATED);

    expect(listener).not.toHaveBeenCalled();
  });
});

test.each([
  ['android', true],
  ['ios', false],
])('on %s, isDeliveryInexact is %s', (platform, expected) => {
  loadAdapter(platform);

  expect(notifications.isDeliveryInexact).toBe(expected);
});

describe('only on android', () => {
  beforeEach(() => loadAdapter('android'));

  test('uses an alarm that needs no exact-alarm permission', async () => {
    await notifications.scheduleReminder(REMINDER);

    const [, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
    expect(trigger.alarmManager).toEqual({
      type: notifee.AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('creates a channel with sound', async () => {
    await notifications.scheduleReminder(REMINDER);

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ sound: 'default' }),
    );
  });

  test('calls the delivery listener from the headless task', async () => {
    const listener = jest.fn();
    notifications.setDeliveryListener(listener);
    const [, createTask] =
      reactNative.AppRegistry.registerHeadlessTask.mock.lastCall;
    const runTask = createTask();

    await runTask({ type: notifee.EventType.DELIVERED, detail: {} });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('cancels the trigger by its id', async () => {
    await notifications.cancelReminder();

    const [ids] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect(ids).toEqual(['daily-reminder']);
  });

  test('opens the notification settings', async () => {
    await notifications.openSystemSettings();

    expect(nativeModule.openNotificationSettings).toHaveBeenCalledTimes(1);
  });
});

describe('only on ios', () => {
  beforeEach(() => loadAdapter('ios'));

  test('cancels the trigger by its id', async () => {
    await notifications.cancelReminder();

    expect(nativeModule.cancelTriggerNotification).toHaveBeenCalledWith(
      'daily-reminder',
    );
  });

  test('opens the app settings', async () => {
    await notifications.openSystemSettings();

    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
