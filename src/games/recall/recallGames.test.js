import { fireEvent, screen } from '@testing-library/react-native';
import { buildObjectPlace, buildPerson } from '../../../dev/scenarios/records';
import { pressButton } from '../../../test/actions';
import {
  finishGame,
  openGame,
  readCue,
  startGame,
} from '../../../test/players';
import { renderApp } from '../../../test/renderApp';

const RECORDS = {
  people: ['Daughter', 'Neighbor', 'Brother'].map((relationship, index) =>
    buildPerson({
      name: ['Rosa', 'Sam', 'Tom'][index],
      relationship,
      photoUri: `${index}.jpg`,
    }),
  ),
  objectPlaces: ['Keys', 'Stamps', 'Tape'].map(item =>
    buildObjectPlace({ item, location: `${item} box` }),
  ),
};

const RELATIONSHIP = /^(Daughter|Neighbor|Brother)$/;

test('a locked game opens the tool that unlocks it', async () => {
  await renderApp();

  await openGame('Object Recall');

  expect(screen.getByRole('heading', { name: 'Objects' })).toBeOnTheScreen();
});

test('a photo is the only cue', async () => {
  await renderApp({ records: RECORDS });

  await startGame('Faces & Names');

  expect(screen.queryByText(RELATIONSHIP)).not.toBeOnTheScreen();
});

test('the relationship replaces a photo that fails to load', async () => {
  await renderApp({ records: RECORDS });
  await startGame('Faces & Names');

  fireEvent(
    screen.getByLabelText(/^Photo of/, { includeHiddenElements: true }),
    'error',
  );

  expect(screen.getByText(RELATIONSHIP)).toBeOnTheScreen();
});

test('"Show me" reveals the answer', async () => {
  await renderApp({ records: RECORDS });
  await startGame('Object Recall');
  const item = readCue();

  await pressButton('Show me');

  expect(
    screen.getByRole('button', { name: `${item} box, Correct answer` }),
  ).toBeOnTheScreen();
});

test('"Show me" is stored as a miss of that record', async () => {
  const { readTables } = await renderApp({ records: RECORDS });
  await startGame('Object Recall');
  const item = readCue();

  await pressButton('Show me');
  await pressButton('Next');
  await finishGame('Object Recall', RECORDS);

  const { objectPlaces } = await readTables();
  expect(objectPlaces.filter(record => record.wasMissed)).toMatchObject([
    { item },
  ]);
  expect(screen.getByText('You found 8 of 9')).toBeOnTheScreen();
});
