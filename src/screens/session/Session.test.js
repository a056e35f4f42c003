import { screen } from '@testing-library/react-native';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { playSessionGame } from '../../../test/players';
import { renderApp } from '../../../test/renderApp';

const renderSession = async options => {
  const context = await renderApp(options);
  await pressButton('Start daily session');
  return context;
};

test.each([
  [5, 2],
  [10, 4],
])('a %i-minute session has %i games', async (defaultLengthMin, gameCount) => {
  await renderSession({ settings: { defaultLengthMin } });

  expect(screen.getByText(`Game 1 of ${gameCount}`)).toBeOnTheScreen();
});

test('the length chosen on Today applies to one session only', async () => {
  const { readTables } = await renderApp();
  await pressButton('Session length, 7 minutes');
  await pressControl('radio', '10 minutes');

  await pressButton('Start daily session');
  await pressButton('Stop');
  await pressButton('Start daily session');

  expect((await readTables()).sessions).toMatchObject([
    { lengthMin: 10 },
    { lengthMin: 7 },
  ]);
});

test('a session stopped after one game counts toward the streak', async () => {
  await renderSession();
  await playSessionGame();

  await pressButton('Stop');
  await pressButton('Back to Today');

  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test("Android's back on the first instructions ends the session", async () => {
  const { readTables } = await renderSession();

  await pressAndroidBack();

  expect(
    screen.getByRole('button', { name: 'Start daily session' }),
  ).toBeOnTheScreen();
  expect((await readTables()).sessions).toMatchObject([
    { endedAt: expect.any(String) },
  ]);
});

test('a session left open by a killed app is closed at launch with its games', async () => {
  const { readTables, relaunchApp } = await renderSession();
  await playSessionGame();

  await relaunchApp();

  const { sessions, gameResults } = await readTables();
  expect(sessions).toMatchObject([
    { gamesCompleted: 1, endedAt: gameResults[0].playedAt },
  ]);
});

test('a failed start stays on Today with a message', async () => {
  await renderSession({ device: { failingCalls: ['database.write'] } });

  expect(
    screen.getByText("Couldn't start the session. Please try again."),
  ).toBeOnTheScreen();
});

describe('"Skip this game"', () => {
  test('moves to the next game', async () => {
    await renderSession();

    await pressButton('Skip this game');

    expect(screen.getByText('Game 2 of 3')).toBeOnTheScreen();
  });

  test('stores a skipped result without a level or a completed game', async () => {
    const { readTables } = await renderSession();

    await pressButton('Skip this game');

    expect(await readTables()).toMatchObject({
      gameResults: [{ skipped: true }],
      gameLevels: [],
      sessions: [{ gamesCompleted: 0 }],
    });
  });

  test('does not count toward the streak', async () => {
    await renderSession();

    await pressButton('Skip this game');
    await pressButton('Stop');

    expect(screen.getByText('0 days in a row')).toBeOnTheScreen();
  });

  test('does not set the last-played date', async () => {
    await renderSession();
    await pressButton('Skip this game');
    await pressButton('Stop');

    await openTab('Games');

    expect(screen.getAllByText('Not played yet')).toHaveLength(6);
  });

  test('brings other games into the next session', async () => {
    await renderSession({ settings: { defaultLengthMin: 5 } });
    await pressButton('Skip this game');
    await pressButton('Skip this game');

    await pressButton('Start daily session');

    expect(
      screen.getByRole('heading', { name: /^(Category Sort|Word Recall)$/ }),
    ).toBeOnTheScreen();
  });
});
