import { screen } from '@testing-library/react-native';
import {
  buildEmergencyCard,
  buildEmergencyContact,
} from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  listControlNames,
  openTool,
  pressButton,
  touchElement,
} from '../../../../test/actions';
import { renderRoute, renderScreen } from '../../../../test/renderScreen';
import { ROUTES } from '../../../constants/routes';
import CallButton from './CallButton';

const FALLBACK_MESSAGE = "Calling isn't available on this device";

const renderCallButton = device =>
  renderScreen(
    () => <CallButton contact={{ name: 'Rosa', phone: '2025550143' }} />,
    { device },
  );

const addContact = async (phoneText, device) => {
  const context = await renderRoute(ROUTES.CONTACT_EDITOR, { device });
  enterText('Name', 'Rosa');
  enterText('Phone number', phoneText);
  await pressButton('Save');
  return context;
};

test("saves a number of the phone's region without a question", async () => {
  const { readTables } = await addContact('020-7946 0958', {
    regionCode: 'GB',
  });

  expect((await readTables()).emergencyContacts).toMatchObject([
    { phone: '020 7946 0958' },
  ]);
});

test('saves an impossible number through "Save anyway"', async () => {
  const { readTables } = await addContact('303-555-014');

  await pressButton('Save anyway');

  expect((await readTables()).emergencyContacts).toMatchObject([
    { phone: '303 555 014' },
  ]);
});

test('dials once when Call is pressed again after a second', async () => {
  const { device } = await renderCallButton();
  const callButton = screen.getByRole('button', { name: 'Call Rosa' });

  await touchElement(callButton);
  await advanceTime(1000);
  await touchElement(callButton);

  expect(device.dialedUrls).toEqual(['tel:2025550143']);
});

test('shows the fallback if the dialer fails', async () => {
  await renderCallButton({ failingCalls: ['dialer.openDialer'] });

  await pressButton('Call Rosa');

  expect(screen.getByText(FALLBACK_MESSAGE)).toBeOnTheScreen();
});

test('shows the grouped number alone if the call is unconfirmed', async () => {
  await renderCallButton({ dialerStatus: 'unconfirmed' });

  await pressButton('Call Rosa');

  expect(screen.getByText('202 555 0143')).toBeOnTheScreen();
  expect(screen.queryByText(FALLBACK_MESSAGE)).not.toBeOnTheScreen();
});

test('lists the Call buttons in a changed order, before the emergency card', async () => {
  const { relaunchApp } = await renderRoute(ROUTES.SAFETY, {
    records: {
      emergencyContacts: ['Rosa', 'Sam'].map(name =>
        buildEmergencyContact({ name }),
      ),
    },
  });

  await pressButton('Change order');
  await pressButton('Move down, Rosa');
  // A mounted FlashList moves its cells without reordering them in the tree.
  await relaunchApp();
  await openTool('Safety');

  expect(listControlNames('button', /^(Call|Emergency card)/)).toEqual([
    'Call Sam',
    'Call Rosa',
    'Emergency card, For a paramedic',
  ]);
});

describe('the emergency card', () => {
  test('shows a typed birth date with the age', async () => {
    await renderRoute(ROUTES.EMERGENCY_CARD);
    await pressButton('Fill in your card');

    enterText('Date of birth', '5/2/44');
    await pressButton('Save');

    expect(screen.getByText('Born May 2, 1944 (age 82)')).toBeOnTheScreen();
  });

  test('prints an edited field with the unchanged birth date', async () => {
    const { device } = await renderRoute(ROUTES.EMERGENCY_CARD, {
      records: {
        emergencyCards: [buildEmergencyCard({ birthDate: '1944-05-02' })],
      },
    });
    await pressButton('Edit');
    enterText('Allergies', 'Penicillin');
    await pressButton('Save');

    await pressButton('Print');

    expect(device.sharedFiles[0].text).toMatch(/May 2, 1944.*Penicillin/s);
  });
});
