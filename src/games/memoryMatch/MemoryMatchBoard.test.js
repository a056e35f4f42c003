import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../test/actions';
import { advancePhase, finishGame, startGame } from '../../../test/players';
import { openCard } from '../../../test/players/memoryMatch';
import { renderApp } from '../../../test/renderApp';
import definition from './definition';

const CARDS = ['Apple', 'Owl', 'Bus', 'Apple', 'Owl', 'Bus'];

const countFaceDownCards = () => screen.getAllByLabelText(/face down$/).length;

const openCards = async indexes => {
  for (const index of indexes) {
    await openCard(index);
  }
};

const startTwoDeals = async device => {
  jest
    .spyOn(definition, 'createTurns')
    .mockReturnValue([0, 1].map(roundIndex => ({ roundIndex, cards: CARDS })));
  const app = await renderApp({ device });
  await startGame('Memory Match');
  return app;
};

test('a mismatch turns face down after 2 seconds', async () => {
  await startTwoDeals();

  await openCards([0, 1]);

  await advanceTime(1999);
  expect(countFaceDownCards()).toBe(4);
  await advanceTime(1);
  expect(countFaceDownCards()).toBe(6);
});

test('only the matched cards are disabled', async () => {
  await startTwoDeals();

  await openCards([0, 3]);

  expect(
    screen.getAllByRole('button', { name: /^Card/, disabled: true }),
  ).toHaveLength(2);
});

test('the result card and the stored accuracy both count a forgotten pair', async () => {
  const { readTables } = await startTwoDeals();

  await openCards([0, 1, 3, 2, 3, 1, 0, 3, 1, 4, 2, 5]);
  await advancePhase();
  await finishGame('Memory Match');

  expect(screen.getByText('You found 5 of 6')).toBeOnTheScreen();
  expect(screen.getByText('All 6 are matched.')).toBeOnTheScreen();
  expect((await readTables()).gameResults).toMatchObject([{ accuracy: 5 / 6 }]);
});

describe('with a screen reader', () => {
  test('each move is announced', async () => {
    const { device } = await startTwoDeals({ isScreenReaderEnabled: true });

    await openCards([0, 1, 1, 4]);

    expect(device.announcements).toEqual([
      'Card 1: Apple.',
      'Card 2: Owl. Not a pair.',
      'Card 2: Owl.',
      'A pair: Owl.',
    ]);
  });

  test('a mismatch stays open, and the other cards do not expose their pictures', async () => {
    await startTwoDeals({ isScreenReaderEnabled: true });

    await openCards([0, 1]);
    await advanceTime(10_000);

    expect(screen.getByLabelText('Card 2, Owl')).toBeOnTheScreen();
    expect(screen.getByLabelText('Card 3, face down')).toBeOnTheScreen();
  });
});
