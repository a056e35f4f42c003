import { screen } from '@testing-library/react-native';
import {
  buildGameLevel,
  buildGameResult,
} from '../../../dev/scenarios/records';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
} from '../../../test/actions';
import { answerTurn, finishGame } from '../../../test/players';
import { pressEach, watchShowingPhase } from '../../../test/players/prompt';
import { renderGame } from '../../../test/renderGame';
import { shortenGames } from '../../../test/shortenGames';

const GAME_ID = 'wordRecall';
const GAME_NAME = 'Word Recall';

shortenGames([GAME_ID]);

const renderFirstTurn = async options => {
  const device = { isScreenReaderEnabled: true };
  const context = await renderGame(GAME_ID, { device, ...options });
  await pressButton('Start');
  return context;
};

const renderFailedSave = async () => {
  const context = await renderFirstTurn();
  context.device.failingCalls = ['database.write'];
  await finishGame(GAME_NAME);
  context.device.failingCalls = [];
  return context;
};

test('a span above the earlier ones is "Your best yet"', async () => {
  const gameResults = [buildGameResult({ gameId: GAME_ID, longestSpan: 2 })];
  await renderFirstTurn({ records: { gameResults } });

  await finishGame(GAME_NAME);

  expect(screen.getByText('Your best yet: 3 words')).toBeOnTheScreen();
});

test('a perfect game can be made harder once', async () => {
  const { readTables } = await renderFirstTurn();
  await finishGame(GAME_NAME);

  await pressButton('Too easy? Make it harder');

  expect(screen.getByText('It will be harder next time.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Make it/)).not.toBeOnTheScreen();
  expect((await readTables()).gameLevels).toMatchObject([{ level: 3 }]);
});

test('a game under half can be made easier', async () => {
  const gameLevels = [buildGameLevel({ gameId: GAME_ID, level: 4 })];
  const { readTables } = await renderFirstTurn({ records: { gameLevels } });
  const [firstWord] = await watchShowingPhase();
  await pressEach([firstWord, 'Done', 'Next']);

  await pressButton('Make it easier');

  expect((await readTables()).gameLevels).toMatchObject([{ level: 2 }]);
});

test('"Stop" after the last answer still shows the result', async () => {
  await renderFirstTurn();
  await answerTurn(GAME_NAME);

  await pressEach(['Pause', 'Stop']);

  expect(screen.getByText('You found 1 of 1')).toBeOnTheScreen();
});

test('a game from 23:58 to 00:02 counts on its completion date', async () => {
  jest.setSystemTime(new Date('2027-01-08T23:58'));
  const { readTables } = await renderFirstTurn();

  await advanceTime(4 * 60_000);
  await finishGame(GAME_NAME);

  expect((await readTables()).gameResults).toMatchObject([
    { playedDate: '2027-01-09', durationSec: 240 },
  ]);
});

test('voice guidance reads the instructions and the result', async () => {
  const { device } = await renderFirstTurn({
    settings: { voiceGuidance: true },
  });

  await finishGame(GAME_NAME);

  expect(device.announcements[0]).toContain('Read each word on the list.');
  expect(device.announcements.at(-1)).toMatch(/^You found 1\sof\s1/);
});

test("Android's back leaves a saved result", async () => {
  await renderFirstTurn();
  await finishGame(GAME_NAME);

  await pressAndroidBack();

  expect(screen.getByRole('button', { name: GAME_NAME })).toBeOnTheScreen();
});

describe('after a failed save', () => {
  test("Android's back asks before leaving", async () => {
    await renderFailedSave();

    await pressAndroidBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('"Try saving again" stores one result', async () => {
    const { readTables } = await renderFailedSave();

    await pressButton('Try saving again');

    expect((await readTables()).gameResults).toMatchObject([
      { gameId: GAME_ID, level: 1, accuracy: 1, longestSpan: 3 },
    ]);
  });
});
