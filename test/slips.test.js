// Repeated touches at one position, through the whole app.
import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildEmergencyContact,
  buildMedication,
} from '../dev/scenarios/records';
import { ROUTES } from '../src/constants/routes';
import {
  advanceTime,
  enterText,
  listControlNames,
  pressButton,
  pressElement,
  touchElement,
} from './actions';
import { renderApp } from './renderApp';
import { renderRoute } from './renderScreen';

const getButton = name => screen.getByRole('button', { name });

const touchButtonAfter = async (delayMs, name) => {
  await advanceTime(delayMs);
  await touchElement(getButton(name));
};

describe('with a contact', () => {
  const contact = buildEmergencyContact({ name: 'Rosa' });
  const records = { emergencyContacts: [contact] };

  const openDeleteDialog = async device => {
    const context = await renderRoute(ROUTES.CONTACT_EDITOR, {
      params: { id: contact.id },
      records,
      device,
    });
    await touchButtonAfter(0, 'Delete this contact');
    return context;
  };

  test('repeated touches on "Delete" leave the question open', async () => {
    await openDeleteDialog();

    for (const delayMs of [180, 164, 415, 1000]) {
      await touchButtonAfter(delayMs, 'Delete');
    }

    expect(screen.getByText(/^Delete Rosa\?/)).toBeOnTheScreen();
  });

  test('every touch passes with a screen reader', async () => {
    const { readTables } = await openDeleteDialog({
      isScreenReaderEnabled: true,
    });

    await touchButtonAfter(0, 'Delete');

    expect((await readTables()).emergencyContacts).toEqual([]);
  });

  test('a touch 650 ms after "Safety" dials nothing, even if handled late', async () => {
    const { device } = await renderApp({ records });
    const touchButtonAt = (timestamp, name) =>
      pressElement(getButton(name), {
        nativeEvent: { pageX: 300, pageY: 90, timestamp },
      });

    await touchButtonAt(5000, 'Safety');
    await advanceTime(2000);
    await touchButtonAt(5650, /^Call Rosa/);

    expect(device.dialedUrls).toEqual([]);
  });
});

describe('in the editor of a medication with two times', () => {
  const listRemoveButtons = () => listControlNames('button', /^Remove \d/);

  beforeEach(async () => {
    const medication = buildMedication({ times: ['08:00', '18:00'] });
    await renderRoute(ROUTES.MEDICATION_EDITOR, {
      params: { id: medication.id },
      records: { medications: [medication] },
    });
  });

  test.each([
    ['typing', () => enterText('Dose', '5 mg')],
    [
      'scrolling',
      () => fireEvent(getButton(/^Remove 6:00/), 'scrollBeginDrag'),
    ],
  ])('%s lets the next touch pass', async (_, runAction) => {
    await touchButtonAfter(0, /^Remove 8:00/);

    runAction();
    await touchButtonAfter(500, /^Remove 6:00/);

    expect(listRemoveButtons()).toEqual([]);
  });

  test('the hour "22" with one digit deleted is 2 AM', async () => {
    await pressButton(/^Change 8:00/);

    enterText('Hour', '22');
    enterText('Hour', '2');
    await pressButton('Use this time');

    expect(getButton(/^Change 2:00\sAM/)).toBeOnTheScreen();
  });
});
