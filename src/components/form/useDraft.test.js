import { screen } from '@testing-library/react-native';
import { buildNote } from '../../../dev/scenarios/records';
import { enterText, pressButton } from '../../../test/actions';
import { renderRoute } from '../../../test/renderScreen';
import { ROUTES } from '../../constants/routes';

const relaunchWithNoteDraft = async () => {
  const note = buildNote();
  const context = await renderRoute(ROUTES.NOTE_EDITOR, {
    params: { id: note.id },
    records: { notes: [note] },
  });
  enterText('Note', 'Tuesday nig');
  await context.relaunchApp();
  return context;
};

test('the next launch reopens a half-typed note', async () => {
  const { readTables } = await relaunchWithNoteDraft();

  expect(screen.getByText(/It isn't saved yet/)).toBeOnTheScreen();
  await pressButton('Save');

  expect((await readTables()).notes).toMatchObject([{ body: 'Tuesday nig' }]);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('leaving a reopened draft asks, then clears it', async () => {
  const { device } = await relaunchWithNoteDraft();

  await pressButton('Back');
  await pressButton('Leave');

  expect(screen.getByRole('heading', { name: 'Notes' })).toBeOnTheScreen();
  expect(device.draftText).toBeUndefined();
});

test("a new contact's photo survives two launches", async () => {
  const { readTables, relaunchApp, services } = await renderRoute(
    ROUTES.CONTACT_EDITOR,
  );
  enterText('Name', 'Rosa');
  enterText('Phone number', '911');
  await pressButton('Take photo');

  await relaunchApp();
  await relaunchApp();
  await pressButton('Save');

  const [{ photoUri }] = (await readTables()).emergencyContacts;
  expect(await services.fileSystem.listPhotoNames()).toEqual([photoUri]);
});

test('leaving an unchanged form deletes a photo that was removed', async () => {
  const { services } = await renderRoute(ROUTES.CONTACT_EDITOR);
  await pressButton('Take photo');
  await pressButton('Change photo');
  await pressButton('Remove photo');

  await pressButton('Back');

  expect(await services.fileSystem.listPhotoNames()).toEqual([]);
});
