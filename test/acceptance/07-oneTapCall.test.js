import { screen } from '@testing-library/react-native';
import { buildEmergencyContact } from '../../dev/scenarios/records';
import { advanceTime, openTool, pressButton } from '../actions';
import { renderApp } from '../renderApp';

const callContact = async dialerStatus => {
  const context = await renderApp({
    records: { emergencyContacts: [buildEmergencyContact()] },
    device: { dialerStatus },
  });
  await openTool('Safety');
  await pressButton('Call Rosa Diaz');
  return context;
};

describe('One-tap call', () => {
  test('the dialer opens with the number', async () => {
    const { device } = await callContact('opened');

    expect(device.dialedUrls).toEqual(['tel:2025550143']);
  });

  test('without calling, the fallback stays on screen with the number', async () => {
    await callContact('unavailable');

    await advanceTime(60_000);

    expect(
      screen.getByRole('heading', {
        name: "Calling isn't available on this device",
      }),
    ).toBeOnTheScreen();
    expect(screen.getAllByText('202 555 0143').at(-1)).toHaveStyle({
      fontSize: 46,
    });
  });
});
