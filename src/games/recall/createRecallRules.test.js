import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/fakes/random';
import {
  checkGeneratedTurns,
  countDistinct,
  hasAdjacentRepeat,
} from '../../../test/gameProperties';
import { playRules } from '../../../test/playRules';
import { createRange } from '../../utils/arrays';
import { createRecallRules } from './createRecallRules';

const rules = createRecallRules({
  getAnswer: record => record.id,
  createCueMatcher: record => other => other === record,
  areAnswersSimilar: Object.is,
  builtInRecords: [
    { id: 'Built-in 1' },
    { id: 'Built-in 2' },
    { id: 'Built-in 3' },
  ],
});

/** Each status is 'new', 'missed' or 'known'. */
const buildRecords = statuses =>
  statuses.map((status, index) => ({
    id: `Saved ${index}`,
    lastAskedAt: null,
    lastAskedAnswer: status === 'new' ? null : `Saved ${index}`,
    wasMissed: status === 'missed',
  }));

/** Presses "Show me" whenever `isMissed(turn, questionIndex)` returns true. */
const playGame = (records, isMissed, level = 1) => {
  let questionIndex = 0;
  return playRules(
    rules,
    { level, records, random: createSeededRandom(1) },
    turn => (isMissed(turn, questionIndex++) ? [] : [turn.correctChoice]),
  );
};

const listAskedIds = ({ history }) => history.map(({ turn }) => turn.record.id);

describe('choices', () => {
  test.each([
    [5, 3, 3, 0],
    [6, 3, 4, 1],
    [6, 2, 4, 2],
    [6, 9, 4, 0],
  ])(
    'level %i with %i records has %i choices, %i of them built in',
    (level, recordCount, choiceCount, builtInCount) => {
      const records = buildRecords(Array(recordCount).fill('known'));

      checkGeneratedTurns(
        rules.createTurns,
        { level, records },
        ([{ record, choices }]) => {
          expect(choices).toContain(record.id);
          expect(countDistinct(choices)).toBe(choiceCount);
          expect(
            choices.filter(choice => choice.startsWith('Built-in')),
          ).toHaveLength(builtInCount);
        },
      );
    },
  );

  test('the right answer appears at every position', () => {
    const { history } = playGame(
      buildRecords(Array(8).fill('known')),
      () => false,
      5,
    );

    const indexes = history.map(({ turn }) =>
      turn.choices.indexOf(turn.record.id),
    );
    expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
  });
});

describe('after any series of misses', () => {
  const checkGames = assertGame =>
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom('missed', 'known'), {
          minLength: 2,
          maxLength: 8,
        }),
        fc.array(fc.boolean(), { minLength: 24, maxLength: 24 }),
        (statuses, misses) => {
          const records = buildRecords(statuses);
          assertGame(
            playGame(records, (_, index) => misses[index], 4),
            records,
          );
        },
      ),
    );

  test('no record is asked twice in a row', () => {
    checkGames(game =>
      expect(hasAdjacentRepeat(listAskedIds(game))).toBe(false),
    );
  });

  test('every record is asked one to three times', () => {
    checkGames((game, records) => {
      const askedIds = listAskedIds(game);
      const counts = records.map(
        ({ id }) => askedIds.filter(askedId => askedId === id).length,
      );
      expect(counts.filter(count => count < 1 || count > 3)).toEqual([]);
    });
  });

  test('the round index never decreases', () => {
    checkGames(({ history }) => {
      const roundIndexes = history.map(({ turn }) => turn.roundIndex);
      expect(roundIndexes).toEqual([...roundIndexes].sort());
    });
  });
});

describe('a miss of a known record', () => {
  const records = buildRecords(Array(5).fill('known'));
  const game = playGame(records, (_, index) => index === 0);
  const [{ turn: missedTurn }, , { turn: repeatedTurn }] = game.history;

  test('adds one question to the game', () => {
    expect(game.marks).toEqual([false, ...Array(10).fill(true)]);
  });

  test('is repeated after one other question', () => {
    expect(repeatedTurn).toMatchObject({
      record: missedTurn.record,
      isRepeat: true,
    });
  });

  test('is repeated with the answer at another position', () => {
    expect(repeatedTurn.choices.indexOf(missedTurn.record.id)).not.toBe(
      missedTurn.choices.indexOf(missedTurn.record.id),
    );
  });

  test('is its outcome, even though the repeats were correct', () => {
    expect(new Set(game.recallOutcomes)).toEqual(
      new Set(
        records.map(({ id }) => ({
          id,
          wasMissed: id === missedTurn.record.id,
          lastAskedAnswer: id,
        })),
      ),
    );
  });
});

test('two records that are always missed do not crowd out the other ten', () => {
  const records = buildRecords(Array(12).fill('new'));

  const askedIdsByPlay = createRange(8).map(playIndex => {
    const game = playGame(records, turn => records.indexOf(turn.record) < 2);
    for (const outcome of game.recallOutcomes) {
      Object.assign(
        records.find(({ id }) => id === outcome.id),
        outcome,
        {
          lastAskedAt: `2027-01-1${playIndex}T12:00:00.000Z`,
        },
      );
    }
    return listAskedIds(game);
  });

  expect(countDistinct(askedIdsByPlay.slice(0, 4).flat())).toBe(12);
  expect(countDistinct(askedIdsByPlay.slice(4).flat())).toBe(12);
});
