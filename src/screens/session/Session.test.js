import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  pressAndroidBack,
  pressButton,
  pressControl,
  touchElement,
} from '../../../test/actions';
import { playSessionGame } from '../../../test/players';
import { renderApp } from '../../../test/renderApp';
import { shortenGames } from '../../../test/shortenGames';

shortenGames(['memoryMatch', 'colorSequence', 'categorySort']);

const renderSession = async options => {
  const context = await renderApp(options);
  await pressButton('Start daily session');
  return context;
};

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

test('a session stopped after one game grows the plant and starts a streak', async () => {
  await renderSession();
  await playSessionGame();

  await pressButton('Stop');

  expect(screen.getByText("That's all for now")).toBeOnTheScreen();
  expect(screen.getByText('Your tulips grew a little.')).toBeOnTheScreen();
  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test("Android's back leads from a result through the summary to Today", async () => {
  await renderSession();
  await playSessionGame();

  await pressAndroidBack();
  expect(screen.getByLabelText('Back to Today')).toBeOnTheScreen();
  await pressAndroidBack();
  expect(screen.getByLabelText('Start daily session')).toBeOnTheScreen();
});

test("Android's back on the first instructions ends the session", async () => {
  const { readTables } = await renderSession();

  await pressAndroidBack();

  expect(screen.getByLabelText('Start daily session')).toBeOnTheScreen();
  expect((await readTables()).sessions).toMatchObject([
    { endedAt: expect.any(String) },
  ]);
});

test('a failed start stays on Today with a message', async () => {
  await renderSession({ device: { failingCalls: ['database.write'] } });

  expect(
    screen.getByText("Couldn't start the session. Please try again."),
  ).toBeOnTheScreen();
});

test('"Skip" pressed twice, 400 ms apart, skips one game', async () => {
  await renderSession();

  await touchElement(screen.getByLabelText('Skip this game'));
  await advanceTime(400);
  await touchElement(screen.getByLabelText('Skip this game'));

  expect(screen.getByText('Game 2 of 3')).toBeOnTheScreen();
});
