import { screen } from '@testing-library/react-native';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  resumeAppAt,
  setAppState,
} from '../../../test/actions';
import { createTestServices } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { registerReminderRenewal } from '../../operations/reminder';

const HINT = "Reminders are off in your phone's settings";

const createReminderOptions = reminderTime => ({
  settings: { reminderEnabled: true, reminderTime },
  device: { hasNotificationPermission: true },
});

const getReminderSwitch = () =>
  screen.getByRole('switch', { name: 'Daily reminder' });

const toggleReminder = async options => {
  const context = await renderApp(options);
  await openTab('Settings');
  await pressControl('switch', 'Daily reminder');
  return context;
};

test('asks for no permission while the reminder is off', async () => {
  const { device } = await renderApp();

  await openTab('Settings');

  expect(device.permissionRequestCount).toBe(0);
});

test('turning it on schedules the next 10:00', async () => {
  const { device } = await toggleReminder();

  expect(device.reminder.date).toEqual(new Date('2027-01-08T10:00'));
});

test('turning it off cancels the trigger', async () => {
  const { device } = await toggleReminder(createReminderOptions('09:00'));

  expect(device.reminder).toBeNull();
});

test('stays off, with a message, if scheduling fails', async () => {
  await toggleReminder({
    device: { failingCalls: ['notifications.scheduleReminder'] },
  });

  expect(getReminderSwitch()).not.toBeChecked();
  expect(
    screen.getByText("Couldn't change the reminder. Please try again."),
  ).toBeOnTheScreen();
});

test('changing 09:00 to 11:15 moves the trigger', async () => {
  const { device } = await renderApp(createReminderOptions('09:00'));
  await openTab('Settings');

  await pressButton('Reminder time, 9:00 AM');
  enterText('Hour', '11');
  enterText('Minute', '15');
  await pressButton('Use this time');

  expect(device.reminder.date).toEqual(new Date('2027-01-08T11:15'));
});

test('a launch restores a trigger that the system dropped', async () => {
  const { device } = await renderApp(createReminderOptions('09:00'));

  expect(device.reminder.date).toEqual(new Date('2027-01-09T09:00'));
});

test('10:00 in Madrid becomes 10:00 in Toronto', async () => {
  setTimeZone('Europe/Madrid');
  const { device } = await renderApp(createReminderOptions('10:00'));

  setTimeZone('America/Toronto');
  await resumeAppAt('2027-01-09T07:00-05:00');

  expect(device.reminder.date).toEqual(new Date('2027-01-09T10:00-05:00'));
});

test('a delivery before the clock change in London keeps 09:00 without a launch', async () => {
  setTimeZone('Europe/London');
  jest.setSystemTime(new Date('2026-10-24T09:00+01:00'));
  const { device, services } = await createTestServices(
    createReminderOptions('09:00'),
  );
  registerReminderRenewal(services);

  await device.deliveryListener();

  expect(device.reminder.date).toEqual(new Date('2026-10-25T09:00Z'));
});

describe('a permission revoked in system settings', () => {
  const revokePermission = async () => {
    const { device } = await renderApp(createReminderOptions('09:00'));
    await openTab('Settings');
    device.hasNotificationPermission = false;
    await setAppState('active');
    return device;
  };

  test('turns the toggle off and shows the hint', async () => {
    await revokePermission();

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(HINT)).toBeOnTheScreen();
  });

  test('turns the reminder back on once it is granted again', async () => {
    const device = await revokePermission();

    device.hasNotificationPermission = true;
    await setAppState('active');

    expect(getReminderSwitch()).toBeChecked();
    expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
  });
});
