import { GAME_IDS } from '../constants/games';
import { selectSessionGames } from './sessionSelection';

const buildStatuses = getFields =>
  [...GAME_IDS].sort().map(gameId => ({
    gameId,
    lastOfferedAt: null,
    isLocked: false,
    isPlayable: true,
    ...getFields?.(gameId),
  }));

test.each([
  [5, 2],
  [7, 3],
  [10, 4],
])('%i minutes are %i games', (lengthMin, expectedCount) => {
  expect(selectSessionGames(buildStatuses(), lengthMin)).toHaveLength(
    expectedCount,
  );
});

test('breaks ties in the fixed order', () => {
  expect(selectSessionGames(buildStatuses(), 10)).toEqual([
    'memoryMatch',
    'colorSequence',
    'categorySort',
    'objectRecall',
  ]);
});

test.each([{ isLocked: true }, { isPlayable: false }])(
  'leaves out a game with %j',
  fields => {
    const statuses = buildStatuses(
      gameId => gameId === 'objectRecall' && fields,
    );

    expect(selectSessionGames(statuses, 10).at(-1)).toBe('wordRecall');
  },
);

test('takes a game that was never offered, then the oldest', () => {
  const overrides = {
    facesAndNames: { lastOfferedAt: null },
    wordRecall: { lastOfferedAt: '2027-01-01T00:00:00.000Z' },
  };
  const statuses = buildStatuses(
    gameId =>
      overrides[gameId] ?? { lastOfferedAt: '2027-01-07T00:00:00.000Z' },
  );

  expect(selectSessionGames(statuses, 5)).toEqual([
    'facesAndNames',
    'wordRecall',
  ]);
});
