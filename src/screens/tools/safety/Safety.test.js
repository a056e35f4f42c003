import { screen } from '@testing-library/react-native';
import { buildEmergencyContact } from '../../../../dev/scenarios/records';
import {
  enterText,
  listControlNames,
  openTool,
  pressButton,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const FALLBACK_MESSAGE = "Calling isn't available on this device";

const addContact = async (phoneText, device) => {
  const context = await renderApp({ device });
  await openTool('Safety');
  await pressButton('Add');
  enterText('Name', 'Rosa');
  enterText('Phone number', phoneText);
  await pressButton('Save');
  return context;
};

test.each([
  ['(202) 555-0143', 'tel:2025550143'],
  ['\u202D+44 7700 900123\u202C', 'tel:+447700900123'],
  ['+44 (0)20 7946 0958', 'tel:+442079460958'],
  ['911', 'tel:911'],
])('dials %j as %s', async (phoneText, expectedUrl) => {
  const { device } = await addContact(phoneText);

  await pressButton('Call Rosa');

  expect(device.dialedUrls).toEqual([expectedUrl]);
});

test.each([
  ['202 555 0143 ext 12', 'Please remove the extension.'],
  [
    '555-0143 / 555-0178',
    'Please enter just one number, and remove the slash.',
  ],
])('refuses %j with a message', async (phoneText, expectedMessage) => {
  const { readTables } = await addContact(phoneText);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect((await readTables()).emergencyContacts).toEqual([]);
});

test('shows the fallback if the dialer fails', async () => {
  await addContact('911', { failingCalls: ['dialer.openDialer'] });

  await pressButton('Call Rosa');

  expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
});

test('shows the number alone if the call is unconfirmed', async () => {
  await addContact('911', { dialerStatus: 'unconfirmed' });

  await pressButton('Call Rosa');

  expect(screen.getAllByText('911')).toHaveLength(2);
  expect(screen.queryByText(FALLBACK_MESSAGE)).not.toBeOnTheScreen();
});

test('moves a contact down', async () => {
  await renderApp({
    records: {
      emergencyContacts: ['Rosa', 'Sam', 'Tom'].map(name =>
        buildEmergencyContact({ name }),
      ),
    },
  });
  await openTool('Safety');

  await pressButton('Change order');
  await pressButton('Move down, Rosa');
  await pressButton('Back');
  await pressButton('Back');
  await openTool('Safety');

  expect(listControlNames('button', /^Call /)).toEqual([
    'Call Sam',
    'Call Rosa',
    'Call Tom',
  ]);
});
