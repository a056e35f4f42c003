import { screen } from '@testing-library/react-native';
import {
  buildMedication,
  buildNote,
  buildRoutineItem,
} from '../../../../dev/scenarios/records';
import { enterText, pressButton, pressControl } from '../../../../test/actions';
import { renderRoute } from '../../../../test/renderScreen';
import { ROUTES } from '../../../constants/routes';

const openRecord = (table, record) =>
  renderRoute(ROUTES.RECORD_VIEW, {
    params: { table, id: record.id },
    records: { [table]: [record] },
  });

test('shows the whole text of a long note', async () => {
  const body = `${'Mix the flour and butter. '.repeat(100)}Bake.`;

  await openRecord('notes', buildNote({ title: 'Scones', body }));

  expect(screen.getByText(body)).toBeOnTheScreen();
});

test('shows an edit, marked as saved', async () => {
  await openRecord('notes', buildNote());

  await pressButton('Edit');
  enterText('Title', 'Recycling day');
  await pressButton('Save');

  expect(
    screen.getByRole('heading', { name: 'Recycling day' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test.each([
  ['notes', buildNote()],
  ['routineItems', buildRoutineItem()],
])('closes after a record of %s is deleted', async (table, record) => {
  await openRecord(table, record);

  await pressButton('Edit');
  await pressButton(/^Delete this/);
  await pressButton('Delete');

  expect(screen.queryByText('Back')).not.toBeOnTheScreen();
});

test('shows the different dose that its editor added', async () => {
  await openRecord('medications', buildMedication());
  await pressButton('Edit');
  await pressButton('Add a different dose');
  enterText(/^Dose/, '850 mg');
  await pressControl('radio', /^Instead/);

  await pressButton('Save');

  expect(
    screen.getByRole('heading', { name: 'Metformin, 850 mg' }),
  ).toBeOnTheScreen();
});
