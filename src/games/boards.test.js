import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, pressElement } from '../../test/actions';
import {
  findCategoryName,
  finishGame,
  getCards,
  readCue,
  startGame,
  watchShowingPhase,
} from '../../test/players';
import { renderApp } from '../../test/renderApp';

const countFaceDownCards = () =>
  screen.getAllByRole('button', { name: /face down$/ }).length;

// With the default seed, the first board's pairs are cards 1-2, 3-4 and 5-6.
const openCards = async indexes => {
  for (const index of indexes) {
    await pressElement(getCards()[index]);
    await advanceTime(60);
  }
};

describe('Memory Match', () => {
  beforeEach(async () => {
    await renderApp();
    await startGame('Memory Match');
  });

  test('turns a mismatch face down after 2 seconds', async () => {
    await openCards([0, 2]);

    await advanceTime(1900);
    expect(countFaceDownCards()).toBe(4);
    await advanceTime(100);
    expect(countFaceDownCards()).toBe(6);
  });

  test('leaves only the third of three quickly pressed cards face up', async () => {
    await openCards([0, 2, 4]);

    expect(countFaceDownCards()).toBe(5);
  });

  test('can be finished after three quickly pressed cards', async () => {
    await openCards([0, 2, 4]);

    await openCards([5, 0, 1, 2, 3]);

    expect(screen.getByText('You found every pair')).toBeOnTheScreen();
  });

  test('reports errors as extra tries', async () => {
    await openCards([0, 2, 1, 4, 3, 5]);

    await finishGame('Memory Match');

    expect(screen.getByText('You found 15 of 15')).toBeOnTheScreen();
    expect(screen.getByText('With 2 extra tries')).toBeOnTheScreen();
  });
});

test('Category Sort shows the correct bin after a miss until "Next"', async () => {
  await renderApp();
  await startGame('Category Sort');
  const categoryName = findCategoryName(readCue());

  await pressButton(new RegExp(`^(?!Pause|${categoryName})[A-Z]`));
  await advanceTime(10_000);

  expect(screen.getByText(`It goes with ${categoryName}.`)).toBeOnTheScreen();
});

test('Number Sequence shows the correct digits after a miss', async () => {
  await renderApp();
  await startGame('Number Sequence');
  const digits = await watchShowingPhase();

  await pressButton('Done');

  expect(
    screen.getByRole('img', { name: `The numbers were: ${digits.join(', ')}` }),
  ).toBeOnTheScreen();
});

test('Number Sequence is blank for 300 ms between digits', async () => {
  await renderApp();
  await startGame('Number Sequence');
  await pressButton("I'm ready");

  await advanceTime(1500);
  expect(screen.queryByText(/^\d$/)).not.toBeOnTheScreen();
  await advanceTime(300);
  expect(screen.getByText(/^\d$/)).toBeOnTheScreen();
});
