import { fireEvent, screen } from '@testing-library/react-native';
import { buildObjectPlace, buildPerson } from '../../../dev/scenarios/records';
import { listControlNames, pressButton } from '../../../test/actions';
import { finishGame, startGame } from '../../../test/players';
import { findAskedObject } from '../../../test/players/objectRecall';
import { readCue } from '../../../test/players/prompt';
import { renderApp } from '../../../test/renderApp';

const RECORDS = {
  people: ['Daughter', 'Neighbor', 'Brother'].map((relationship, index) =>
    buildPerson({
      name: ['Rosa', 'Sam', 'Tom'][index],
      relationship,
      photoUri: `${index}.jpg`,
    }),
  ),
  objectPlaces: ['Keys', 'Stamps', 'Tape'].map((item, index) =>
    buildObjectPlace({
      item,
      location: ['Hook', 'Desk', 'Toolbox'][index],
      photoUri: `${item}.jpg`,
    }),
  ),
};

const RELATIONSHIP = /^(Daughter|Neighbor|Brother)$/;
const LOCATION = /^(Hook|Desk|Toolbox)/;

const queryPhoto = () =>
  screen.queryByLabelText('Photo', { includeHiddenElements: true });

const openFirstQuestion = async gameName => {
  const app = await renderApp({ records: RECORDS });
  await startGame(gameName);
  await pressButton('Next');
  return app;
};

test('the relationship appears only when the photo fails to load', async () => {
  await openFirstQuestion('Faces & Names');
  expect(screen.queryByText(RELATIONSHIP)).not.toBeOnTheScreen();

  fireEvent(queryPhoto(), 'error');

  expect(screen.getByText(RELATIONSHIP)).toBeOnTheScreen();
});

test("an object's photo is on its study card and feedback, not on its question", async () => {
  await renderApp({ records: RECORDS });

  await startGame('Object Recall');
  expect(queryPhoto()).not.toBeNull();
  await pressButton('Next');
  expect(queryPhoto()).toBeNull();
  await pressButton('Show me');
  expect(queryPhoto()).not.toBeNull();
});

test('a miss leaves only the right answer', async () => {
  await openFirstQuestion('Object Recall');
  const askedObject = findAskedObject(RECORDS.objectPlaces);

  await pressButton(
    RECORDS.objectPlaces.find(other => other !== askedObject).location,
  );

  expect(listControlNames('button', LOCATION)).toEqual([
    `${askedObject.location}, Correct answer`,
  ]);
});

test('"Show me" is stored as a miss of that record', async () => {
  const { readTables } = await openFirstQuestion('Object Recall');
  const item = readCue();

  await pressButton('Show me');
  await finishGame('Object Recall', RECORDS);

  const { objectPlaces } = await readTables();
  expect(objectPlaces.filter(record => record.wasMissed)).toMatchObject([
    { item },
  ]);
});
