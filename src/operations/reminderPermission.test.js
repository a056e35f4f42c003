// The reminder on a phone that denies the notification permission.
import { createTestStore } from '../../test/createTestServices';
import { selectSettings } from '../store/settingsSlice';
import { changeReminder, syncReminder } from './reminder';

/** Runs `thunk` from `settings`, and resolves the settings after it. */
const runWithoutPermission = async (thunk, settings) => {
  const { store } = await createTestStore({
    settings,
    device: { grantsNotificationPermission: false },
  });
  await store.dispatch(thunk);
  return selectSettings(store.getState());
};

test('a reminder that is on turns off, with the hint', async () => {
  const settings = await runWithoutPermission(syncReminder(), {
    reminderEnabled: true,
  });

  expect(settings).toMatchObject({
    reminderEnabled: false,
    reminderPermissionDenied: true,
  });
});

test('a reminder that was never on gets no hint', async () => {
  const settings = await runWithoutPermission(syncReminder());

  expect(settings.reminderPermissionDenied).toBe(false);
});

test('changing only the time needs no permission', async () => {
  const settings = await runWithoutPermission(
    changeReminder({ reminderTime: '11:15' }),
  );

  expect(settings.reminderTime).toBe('11:15');
});
