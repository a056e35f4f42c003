import { screen } from '@testing-library/react-native';
import { buildGameLevel, buildPerson } from '../../../dev/scenarios/records';
import {
  advanceTime,
  appStateListeners,
  pressAndroidBack,
  pressButton,
  setAppState,
  touchElement,
} from '../../../test/actions';
import { answerTurn } from '../../../test/players';
import { readTitle, watchShowingPhase } from '../../../test/players/prompt';
import { renderGame } from '../../../test/renderGame';

const SCREEN_READER = { device: { isScreenReaderEnabled: true } };

const renderLeadIn = async options => {
  const context = await renderGame('wordRecall', options);
  await pressButton('Start');
  return context;
};

const renderFacesAndNames = async useInGames => {
  const people = ['Rosa', 'Sam', 'Tom'].map(name =>
    buildPerson({ name, useInGames }),
  );
  await renderGame('facesAndNames', { records: { people } });
};

test('gentle pace shows a word for 4,500 ms', async () => {
  await renderLeadIn({ settings: { gentlePace: true } });
  await advanceTime(3000);

  await advanceTime(4499);
  expect(screen.getByText('Word 1 of 3')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('Word 2 of 3')).toBeOnTheScreen();
});

test('twenty minutes in the background while answering offer the items again', async () => {
  await renderLeadIn();
  const expectedWords = await watchShowingPhase();

  await setAppState('background');
  await advanceTime(20 * 60_000);
  await setAppState('active');
  await pressButton('Show the words again');

  expect(await watchShowingPhase()).toEqual(expectedWords);
});

describe("Android's back", () => {
  test('leaves the instructions', async () => {
    await renderGame('wordRecall');

    await pressAndroidBack();

    expect(
      screen.getByRole('button', { name: 'Word Recall' }),
    ).toBeOnTheScreen();
  });

  test('switches between a turn and its pause', async () => {
    await renderLeadIn();

    await pressAndroidBack();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    await pressAndroidBack();
    expect(readTitle()).toBe('You will see 3 words');
  });
});

test('stopping in a turn leaves no result, timer or listener', async () => {
  const { readTables } = await renderGame('wordRecall');
  const expectedListenerCount = appStateListeners.size;
  await pressButton('Start');

  await pressButton('Pause');
  await pressButton('Stop');
  await advanceTime(1000);
  jest.runAllTicks();

  // The one remaining timer refreshes the current time each minute.
  expect(jest.getTimerCount()).toBe(1);
  expect(appStateListeners.size).toBe(expectedListenerCount);
  expect((await readTables()).gameResults).toEqual([]);
});

test('practice is one unsaved round of level 1', async () => {
  const gameLevels = [buildGameLevel({ gameId: 'wordRecall', level: 6 })];
  const { readTables } = await renderGame('wordRecall', {
    ...SCREEN_READER,
    records: { gameLevels },
  });

  await pressButton('Practice');
  expect(readTitle()).toBe('You will see 3 words');
  await answerTurn('Word Recall');
  await pressButton('Next');

  expect(screen.getByText(/^That was practice/)).toBeOnTheScreen();
  expect(await readTables()).toMatchObject({ gameLevels, gameResults: [] });
});

test('"Start" pressed twice, 400 ms apart, keeps the first study card', async () => {
  await renderFacesAndNames(true);
  await touchElement(screen.getByLabelText('Start'));
  const expectedTitle = readTitle();

  await advanceTime(400);
  await touchElement(screen.getByLabelText('Next'));

  expect(readTitle()).toBe(expectedTitle);
});

test('with everyone turned off, Faces & Names links to People instead of starting', async () => {
  await renderFacesAndNames(false);
  expect(screen.queryByLabelText('Start')).not.toBeOnTheScreen();

  await pressButton(/People$/);

  expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
});

describe('with a screen reader', () => {
  test('a showing phase has no timer', async () => {
    await renderLeadIn(SCREEN_READER);
    await pressButton('Next');

    await advanceTime(30_000);

    expect(screen.getByText('Word 1 of 3')).toBeOnTheScreen();
  });

  test('each shown item is announced', async () => {
    const { device } = await renderLeadIn(SCREEN_READER);

    const words = await watchShowingPhase();

    expect(device.announcements.slice(1, -1)).toEqual(
      [1, 2, 3].map(number => `Word ${number} of 3: ${words[number - 1]}`),
    );
  });

  test('the focus moves to the prompt when the phase changes', async () => {
    const { device } = await renderLeadIn(SCREEN_READER);
    await advanceTime(1000);
    device.focusedElement = null;

    await pressButton('Next');
    await advanceTime(1000);

    expect(device.focusedElement.props['aria-label']).toMatch(/^Remember/);
  });
});
