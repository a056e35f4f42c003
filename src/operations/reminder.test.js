import { createTestStore } from '../../test/createTestServices';
import { selectSettings } from '../store/settingsSlice';
import {
  changeReminder,
  dismissPermissionHint,
  registerReminderRenewal,
  syncReminder,
} from './reminder';

const createReminderStore = reminderTime =>
  createTestStore({
    settings: { reminderEnabled: true, reminderTime },
    device: { hasNotificationPermission: true },
  });

test('asks for no permission while the reminder is off', async () => {
  const { device, store } = await createTestStore();

  await store.dispatch(syncReminder());

  expect(device.permissionRequestCount).toBe(0);
});

test('turning it on schedules its text for the next 10:00', async () => {
  const { device, store } = await createTestStore();

  await store.dispatch(changeReminder({ reminderEnabled: true }));

  expect(device.reminder).toEqual({
    title: 'Memory Porch',
    body: 'Take a look at your day.',
    date: new Date('2027-01-08T10:00'),
  });
});

test('turning it off cancels the trigger', async () => {
  const { device, store } = await createReminderStore('09:00');
  await store.dispatch(syncReminder());

  await store.dispatch(changeReminder({ reminderEnabled: false }));

  expect(device.reminder).toBeNull();
});

test('a delivery before the clock change in London keeps 09:00 without a launch', async () => {
  setTimeZone('Europe/London');
  jest.setSystemTime(new Date('2026-10-24T09:00+01:00'));
  const { device, services } = await createReminderStore('09:00');
  registerReminderRenewal(services);

  await device.deliveryListener();

  expect(device.reminder.date).toEqual(new Date('2026-10-25T09:00Z'));
});

describe('once a denied permission is granted', () => {
  const createGrantedStore = () =>
    createTestStore({
      settings: { reminderPermissionDenied: true },
      device: { hasNotificationPermission: true },
    });

  test('the reminder turns on and the hint goes', async () => {
    const { store } = await createGrantedStore();

    await store.dispatch(syncReminder());

    expect(selectSettings(store.getState())).toMatchObject({
      reminderEnabled: true,
      reminderPermissionDenied: false,
    });
  });

  test('the reminder stays off if the hint was dismissed', async () => {
    const { device, store } = await createGrantedStore();
    store.dispatch(dismissPermissionHint());

    await store.dispatch(syncReminder());

    expect(device.reminder).toBeNull();
  });
});
