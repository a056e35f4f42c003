import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from '../actions';
import { renderApp } from '../renderApp';

const denyReminder = async () => {
  const context = await renderApp({
    device: { grantsNotificationPermission: false },
  });
  await openTab('Settings');
  await pressControl('switch', 'Daily reminder');
  return context;
};

describe('Reminder permission denied', () => {
  test('the toggle is off and the hint is shown', async () => {
    await denyReminder();

    expect(
      screen.getByRole('switch', { name: 'Daily reminder' }),
    ).not.toBeChecked();
    expect(
      screen.getByText("Reminders are off in your phone's settings"),
    ).toBeOnTheScreen();
  });

  test("the hint's button opens the phone's settings", async () => {
    const { device } = await denyReminder();

    await pressButton('Open phone settings');

    expect(device.systemSettingsOpenCount).toBe(1);
  });
});
