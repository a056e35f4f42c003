import { screen } from '@testing-library/react-native';
import { useSelector } from 'react-redux';
import {
  enterText,
  pressButton,
  pressControl,
  resumeAppAt,
  setAppState,
} from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import Screen from '../../components/Screen';
import { selectSettings } from '../../store/settingsSlice';
import ReminderSection from './components/ReminderSection';

const HINT = "Reminders are off in your phone's settings";

const ReminderScreen = () => (
  <Screen>
    <ReminderSection settings={useSelector(selectSettings)} />
  </Screen>
);

const createReminderOptions = reminderTime => ({
  settings: { reminderEnabled: true, reminderTime },
  device: { hasNotificationPermission: true },
});

const getReminderSwitch = () =>
  screen.getByRole('switch', { name: 'Daily reminder' });

const toggleReminder = async options => {
  const context = await renderScreen(ReminderScreen, options);
  await pressControl('switch', 'Daily reminder');
  return context;
};

test('says that an inexact reminder can be late', async () => {
  await toggleReminder();

  expect(screen.getByText(/up to an hour late/)).toBeOnTheScreen();
});

test('the hint of a denied permission can be dismissed', async () => {
  await toggleReminder({ device: { grantsNotificationPermission: false } });

  await pressButton('Not now');

  expect(screen.queryByText(HINT)).not.toBeOnTheScreen();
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
  const { device } = await renderScreen(
    ReminderScreen,
    createReminderOptions('09:00'),
  );

  await pressButton('Reminder time, 9:00 AM');
  enterText('Hour', '11');
  enterText('Minute', '15');
  await pressButton(/^Use /);

  expect(device.reminder.date).toEqual(new Date('2027-01-08T11:15'));
});

test('a launch restores a trigger that the system dropped', async () => {
  const { device } = await renderScreen(
    () => null,
    createReminderOptions('09:00'),
  );

  expect(device.reminder.date).toEqual(new Date('2027-01-09T09:00'));
});

test('10:00 in Madrid becomes 10:00 in Toronto', async () => {
  setTimeZone('Europe/Madrid');
  const { device } = await renderScreen(
    () => null,
    createReminderOptions('10:00'),
  );

  setTimeZone('America/Toronto');
  await resumeAppAt('2027-01-09T07:00-05:00');

  expect(device.reminder.date).toEqual(new Date('2027-01-09T10:00-05:00'));
});

test('a permission revoked in system settings turns the switch off and shows the hint', async () => {
  const { device } = await renderScreen(
    ReminderScreen,
    createReminderOptions('09:00'),
  );

  device.hasNotificationPermission = false;
  await setAppState('active');

  expect(getReminderSwitch()).not.toBeChecked();
  expect(screen.getByText(HINT)).toBeOnTheScreen();
});
