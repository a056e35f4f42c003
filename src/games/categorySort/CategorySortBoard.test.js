import { screen } from '@testing-library/react-native';
import { buildGameLevel } from '../../../dev/scenarios/records';
import { advanceTime, pressButton } from '../../../test/actions';
import { advancePhase, startGame } from '../../../test/players';
import { answerTurn, listBinNames } from '../../../test/players/categorySort';
import { readTitle } from '../../../test/players/prompt';
import { renderApp } from '../../../test/renderApp';
import definition from './definition';
import rules from './rules';

test('a miss shows the correct basket until "Next"', async () => {
  await renderApp();
  await startGame('Category Sort');
  const [correctName, otherName] = listBinNames();

  await pressButton(otherName);
  await advanceTime(10_000);

  expect(
    screen.getByLabelText(`${correctName}, Correct answer`),
  ).toBeOnTheScreen();
});

test('the baskets are disabled during feedback', async () => {
  await renderApp();
  await startGame('Category Sort');
  const [, otherName] = listBinNames();

  await pressButton(otherName);

  expect(screen.getByRole('button', { name: otherName })).toBeDisabled();
});

test('a screen reader hears the new question and baskets at a switch', async () => {
  jest
    .spyOn(definition, 'createTurns')
    .mockImplementation(setup =>
      rules.createTurns(setup).filter(turn => turn.roundIndex === 3),
    );
  const { device } = await renderApp({
    records: {
      gameLevels: [buildGameLevel({ gameId: 'categorySort', level: 10 })],
    },
    device: { isScreenReaderEnabled: true },
  });
  await startGame('Category Sort');

  while (readTitle() !== 'The question changes') {
    await answerTurn();
    await advancePhase();
  }
  const notice = device.announcements.at(-1);
  await advancePhase();

  for (const text of [readTitle(), ...listBinNames()]) {
    expect(notice).toContain(text);
  }
});
