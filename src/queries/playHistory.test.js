import { buildGameResult, getRelativeDate } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { createRange } from '../utils/arrays';
import { loadPlayHistory } from './playHistory';

const buildResults = (firstDayOffset, lastDayOffset, fields) =>
  createRange(lastDayOffset - firstDayOffset + 1).map(index =>
    buildGameResult({
      playedDate: getRelativeDate(firstDayOffset + index),
      ...fields,
    }),
  );

const loadWithResults = async gameResults => {
  const { runQuery } = await createTestStore({ records: { gameResults } });
  return runQuery(loadPlayHistory, { currentDate: getRelativeDate(0) });
};

test.each([
  ['no games', [], 0, 0],
  [
    'two games on each of 40 days',
    [
      [-39, 0],
      [-39, 0],
    ],
    40,
    40,
  ],
  ['30 days that end today', [[-29, 0]], 30, 30],
  ['31 days that end today', [[-30, 0]], 31, 31],
  [
    '45 days that end yesterday, after a gap',
    [
      [-50, -47],
      [-45, -1],
    ],
    45,
    49,
  ],
  ['47 days that end tomorrow', [[-45, 1]], 47, 47],
  ['a run that continues past tomorrow', [[-45, 3]], 47, 49],
  ['44 days that end before yesterday', [[-45, -2]], 0, 44],
  [
    'a gap 10 days ago',
    [
      [-45, -11],
      [-9, 0],
    ],
    10,
    45,
  ],
  [
    'a gap 30 days ago',
    [
      [-45, -31],
      [-29, 0],
    ],
    30,
    45,
  ],
])(
  'counts the streak and the played days of %s',
  async (_, dayRanges, streak, playedDayCount) => {
    const results = dayRanges.flatMap(range => buildResults(...range));

    expect(await loadWithResults(results)).toEqual({ streak, playedDayCount });
  },
);

test.each([-5, -35])(
  'a day with only a skipped game, at offset %i, is not played',
  async dayOffset => {
    const results = [
      ...buildResults(dayOffset, dayOffset, { skipped: true }),
      ...buildResults(dayOffset + 1, 0),
    ];

    expect(await loadWithResults(results)).toEqual({
      streak: -dayOffset,
      playedDayCount: -dayOffset,
    });
  },
);
