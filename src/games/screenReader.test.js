import { screen } from '@testing-library/react-native';
import { createSampleScenario } from '../../dev/scenarios/areas';
import { advanceTime, pressButton } from '../../test/actions';
import {
  finishGame,
  getCards,
  openGame,
  PLAYERS,
  startGame,
  watchShowingPhase,
} from '../../test/players';
import { renderApp } from '../../test/renderApp';

const { people, objectPlaces } = createSampleScenario().records;
const RECORDS = { people, objectPlaces };

const renderWithScreenReader = settings =>
  renderApp({
    records: RECORDS,
    settings,
    device: { isScreenReaderEnabled: true },
  });

test.each(Object.keys(PLAYERS))(
  'a round of %s can be won by names and announcements alone',
  async gameName => {
    await renderWithScreenReader();
    await startGame(gameName);

    while (screen.queryAllByText(/^Round 2 of/).length === 0) {
      await PLAYERS[gameName](RECORDS);
      expect(
        screen.getByRole('heading', {
          name: /^(That's right|You found every pair)/,
        }),
      ).toBeOnTheScreen();
      await pressButton('Next');
    }
  },
);

test('a showing phase has no timer', async () => {
  await renderWithScreenReader();
  await startGame('Word Recall');
  await pressButton("I'm ready");

  await advanceTime(30_000);

  expect(screen.getByText('Word 1 of 3')).toBeOnTheScreen();
});

test.each([
  'Word Recall',
  'Number Sequence',
  'Pattern Recognition',
  'Color Sequence',
])('%s announces each shown item', async gameName => {
  const { device } = await renderWithScreenReader();
  await startGame(gameName);

  const items = await watchShowingPhase();

  expect(
    device.announcements.slice(0, -1).map(text => text.split(': ')[1]),
  ).toEqual(items);
});

test('a face-down card does not expose its picture', async () => {
  await renderWithScreenReader();

  await startGame('Memory Match');

  expect(getCards()[0]).toHaveAccessibleName('Card 1, face down');
});

test('the focus moves to the prompt when the phase changes', async () => {
  const { device } = await renderWithScreenReader();
  await startGame('Word Recall');
  await advanceTime(1000);
  device.focusedElement = null;

  await pressButton("I'm ready");
  await advanceTime(1000);

  expect(device.focusedElement.props['aria-label']).toMatch(
    /^Remember these words/,
  );
});

describe('voice guidance', () => {
  test('reads the instructions', async () => {
    const { device } = await renderWithScreenReader({ voiceGuidance: true });

    await openGame('Memory Match');

    expect(device.announcements).toEqual([
      expect.stringContaining('Tap a card to turn it over.'),
    ]);
  });

  test('reads the result', async () => {
    const { device } = await renderWithScreenReader({ voiceGuidance: true });
    await startGame('Object Recall');

    await finishGame('Object Recall', RECORDS);

    expect(device.announcements.at(-1)).toMatch(/^You found 9\sof\s9/);
  });

  test('is silent while it is off', async () => {
    const { device } = await renderWithScreenReader();

    await openGame('Memory Match');

    expect(device.announcements).toEqual([]);
  });
});
