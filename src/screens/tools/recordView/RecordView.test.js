import { screen } from '@testing-library/react-native';
import {
  buildNote,
  buildPerson,
  buildRoutineItem,
} from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  openTab,
  pressButton,
} from '../../../../test/actions';
import { renderApp } from '../../../../test/renderApp';

const openRecord = async (name, records) => {
  await renderApp({ records });
  await openTab('Memory Tools');
  enterText('Find anything you saved', name);
  await advanceTime(0);
  await pressButton(new RegExp(`^${name}`));
};

test('shows the whole text of a long note', async () => {
  const body = `${'Mix the flour and butter. '.repeat(100)}Bake.`;

  await openRecord('Scones', { notes: [buildNote({ title: 'Scones', body })] });

  expect(screen.getByText(body)).toBeOnTheScreen();
});

test('shows the change after an edit', async () => {
  await openRecord('Anna', { people: [buildPerson()] });

  await pressButton('Edit');
  enterText('Name', 'Anna Park');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Anna Park' })).toBeOnTheScreen();
});

test.each([
  ['Anna', { people: [buildPerson()] }],
  ['Stretch', { routineItems: [buildRoutineItem({ label: 'Stretch' })] }],
])('returns to the search after %s is deleted', async (name, records) => {
  await openRecord(name, records);

  await pressButton('Edit');
  await pressButton(/^Delete this/);
  await pressButton('Delete');

  expect(screen.getByText(/^Nothing matches/)).toBeOnTheScreen();
});
