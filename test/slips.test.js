// Repeated touches at one position, and a mistyped hour.
import { fireEvent, screen } from '@testing-library/react-native';
import { buildEmergencyContact } from '../dev/scenarios/records';
import AppTextInput from '../src/components/AppTextInput';
import Button from '../src/components/Button';
import TimePicker from '../src/components/pickers/TimePicker';
import Screen from '../src/components/Screen';
import { ROUTES } from '../src/constants/routes';
import {
  advanceTime,
  enterText,
  pressButton,
  pressElement,
  touchElement,
} from './actions';
import { renderApp } from './renderApp';
import { renderRoute, renderScreen } from './renderScreen';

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

test.each([
  ['typing', () => enterText('Name', 'Rosa')],
  ['scrolling', () => fireEvent(getButton('Add'), 'scrollBeginDrag')],
])('%s lets the next touch pass', async (_, runAction) => {
  const handlePress = jest.fn();
  await renderScreen(() => (
    <Screen>
      <AppTextInput label="Name" onChangeText={jest.fn()} />
      <Button label="Add" onPress={handlePress} />
    </Screen>
  ));

  await touchButtonAfter(0, 'Add');
  runAction();
  await touchButtonAfter(500, 'Add');

  expect(handlePress).toHaveBeenCalledTimes(2);
});

test('the hour "22" with one digit deleted is 2 AM', async () => {
  const handleConfirm = jest.fn();
  await renderScreen(() => (
    <TimePicker initialTime="08:00" onConfirm={handleConfirm} />
  ));

  enterText('Hour', '22');
  enterText('Hour', '2');
  await pressButton(/^Use /);

  expect(handleConfirm).toHaveBeenCalledWith('02:00');
});
