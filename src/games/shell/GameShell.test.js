import { screen } from '@testing-library/react-native';
import { buildGameLevel } from '../../../dev/scenarios/records';
import {
  advanceTime,
  appStateListeners,
  pressAndroidBack,
  pressButton,
  pressElement,
  setAppState,
  touchElement,
} from '../../../test/actions';
import {
  finishGame,
  getCards,
  openGame,
  PLAYERS,
  startGame,
  watchShowingPhase,
} from '../../../test/players';
import { renderApp } from '../../../test/renderApp';

const renderShowingPhase = async options => {
  const context = await renderApp(options);
  await startGame('Word Recall');
  await pressButton("I'm ready");
  return context;
};

describe('the showing phase', () => {
  test.each([
    [3000, false],
    [4500, true],
  ])(
    'shows a word for %i ms with gentlePace=%s',
    async (durationMs, gentlePace) => {
      await renderShowingPhase({ settings: { gentlePace } });

      await advanceTime(durationMs - 1);
      expect(screen.getByText('Word 1 of 3')).toBeOnTheScreen();
      await advanceTime(1);
      expect(screen.getByText('Word 2 of 3')).toBeOnTheScreen();
    },
  );

  test('restarts after a pause', async () => {
    await renderShowingPhase();
    await advanceTime(3000);

    await pressButton('Pause');
    await pressButton('Continue');

    expect(await watchShowingPhase()).toHaveLength(3);
  });
});

describe('pausing', () => {
  test.each([
    ['"Pause"', () => pressButton('Pause')],
    ["Android's back", pressAndroidBack],
    ['the background', () => setAppState('background')],
  ])('%s replaces the board with the instructions', async (_, pauseGame) => {
    await renderShowingPhase();

    await pauseGame();

    expect(screen.getByText('Read each word as it appears.')).toBeOnTheScreen();
    expect(screen.queryByText('Word 1 of 3')).not.toBeOnTheScreen();
  });

  test('keeps a partial answer', async () => {
    await renderApp();
    await startGame('Number Sequence');
    await watchShowingPhase();
    await pressButton('7');

    await pressButton('Pause');
    await pressButton('Continue');

    expect(
      screen.getByRole('img', { name: 'Your answer: 7' }),
    ).toBeOnTheScreen();
  });
});

describe('stopping', () => {
  test('writes no result in the middle of a game', async () => {
    const { readTables } = await renderShowingPhase();

    await pressButton('Pause');
    await pressButton('Stop');

    expect((await readTables()).gameResults).toEqual([]);
  });

  test.each([
    ['Word Recall', () => pressButton("I'm ready")],
    ['Category Sort', PLAYERS['Category Sort']],
    [
      'Memory Match',
      () => pressElement(getCards()[0]).then(() => pressElement(getCards()[2])),
    ],
  ])('leaves no timer or listener of %s', async (gameName, startTimer) => {
    await renderApp();
    const listenerCount = appStateListeners.size;
    await startGame(gameName);
    await startTimer();

    await pressButton('Pause');
    await pressButton('Stop');
    await advanceTime(1000);
    jest.runAllTicks();

    // The one remaining timer refreshes the current time each minute.
    expect(jest.getTimerCount()).toBe(1);
    expect(appStateListeners.size).toBe(listenerCount);
  });
});

describe('saving', () => {
  const failToSaveGame = async () => {
    const context = await renderApp();
    await startGame('Word Recall');
    context.device.failingCalls = ['database.write'];
    await finishGame('Word Recall');
    context.device.failingCalls = [];
    return context;
  };

  test('keeps the result card after a failure', async () => {
    await failToSaveGame();

    expect(screen.getByText('You found 12 of 12')).toBeOnTheScreen();
    expect(
      screen.getByText("Couldn't save this game. Please try again."),
    ).toBeOnTheScreen();
  });

  test('asks before leaving an unsaved result', async () => {
    await failToSaveGame();

    await pressAndroidBack();

    expect(
      screen.getByRole('heading', { name: 'Leave without saving?' }),
    ).toBeOnTheScreen();
  });

  test('stores one result on a retry', async () => {
    const { readTables } = await failToSaveGame();

    await pressButton('Try again');

    expect((await readTables()).gameResults).toMatchObject([
      { gameId: 'wordRecall', level: 1, accuracy: 1 },
    ]);
  });

  test('counts a game from 23:58 to 00:02 once, on its completion date', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:58'));
    const { readTables } = await renderApp();
    await startGame('Word Recall');

    await advanceTime(4 * 60_000);
    await finishGame('Word Recall');

    expect((await readTables()).gameResults).toMatchObject([
      { playedDate: '2027-01-09' },
    ]);
  });

  test('leaves a pause out of the duration', async () => {
    const { readTables } = await renderApp({
      device: { isScreenReaderEnabled: true },
    });
    await startGame('Word Recall');
    await advanceTime(20_000);

    await pressButton('Pause');
    await advanceTime(60_000);
    await pressButton('Continue');
    await advanceTime(10_000);
    await finishGame('Word Recall');

    expect((await readTables()).gameResults).toMatchObject([
      { durationSec: 30 },
    ]);
  });
});

describe('practice', () => {
  const renderPractice = async () => {
    const context = await renderApp({
      records: { gameLevels: [buildGameLevel({ level: 6 })] },
    });
    await openGame('Memory Match');
    await pressButton('Try a practice round');
    return context;
  };

  test('is at level 1', async () => {
    await renderPractice();

    expect(getCards()).toHaveLength(6);
  });

  test('returns to the instructions after one round', async () => {
    await renderPractice();

    await PLAYERS['Memory Match']();
    await pressButton('Next');

    expect(
      screen.getByText('That was practice. Tap Start to play.'),
    ).toBeOnTheScreen();
  });

  test('saves nothing', async () => {
    const { readTables } = await renderPractice();
    const expectedTables = await readTables();

    await finishGame('Memory Match');

    expect(await readTables()).toEqual(expectedTables);
  });
});

test('a second press 150 ms after "Next" does not act on the next screen', async () => {
  await renderApp();
  await startGame('Memory Match');
  await PLAYERS['Memory Match']();

  await touchElement(screen.getByRole('button', { name: 'Next' }));
  await advanceTime(150);
  await touchElement(getCards()[5]);

  expect(screen.getByText('Round 2 of 5')).toBeOnTheScreen();
  expect(getCards()[5]).toHaveAccessibleName('Card 6, face down');
});
