// Runs the reminder operations on the real adapter and Notifee's JavaScript.
import { changeReminder, syncReminder } from '../src/operations/reminder';
import { readSettings } from '../src/operations/settings';
import { createStore } from '../src/store/createStore';
import { selectSettings } from '../src/store/settingsSlice';
import { createTestServices } from './createTestServices';
import { loadNotificationAdapter } from './loadNotificationAdapter';

const AUTHORIZED = { authorizationStatus: 1 };
const DENIED_SETTINGS = {
  reminderEnabled: false,
  reminderPermissionDenied: true,
};

const createBlockedStore = async settings => {
  const { services } = await createTestServices({ settings });
  const { nativeModule, notifications } = loadNotificationAdapter('android');
  nativeModule.requestPermission.mockResolvedValue(AUTHORIZED);
  nativeModule.getNotificationSettings.mockResolvedValue(AUTHORIZED);
  nativeModule.isChannelBlocked.mockImplementation(
    async channelId => channelId === 'daily-reminder',
  );
  const store = createStore(
    { ...services, notifications },
    readSettings(services),
  );
  return { nativeModule, store };
};

test('the reminder does not turn on while its channel is blocked', async () => {
  const { nativeModule, store } = await createBlockedStore();

  await store.dispatch(changeReminder({ reminderEnabled: true }));

  expect(selectSettings(store.getState())).toMatchObject(DENIED_SETTINGS);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('the reminder turns off once its channel is blocked', async () => {
  const { store } = await createBlockedStore({ reminderEnabled: true });

  await store.dispatch(syncReminder());

  expect(selectSettings(store.getState())).toMatchObject(DENIED_SETTINGS);
});

test('the reminder is scheduled again once its channel is unblocked', async () => {
  const { nativeModule, store } = await createBlockedStore(DENIED_SETTINGS);
  nativeModule.isChannelBlocked.mockResolvedValue(false);

  await store.dispatch(syncReminder());

  expect(selectSettings(store.getState()).reminderEnabled).toBe(true);
  expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
});
