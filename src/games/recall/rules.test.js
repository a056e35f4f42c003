import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/fakes/random';
import { buildObjectPlace, buildPerson } from '../../../dev/scenarios/records';
import {
  checkGeneratedTurns,
  countDistinct,
  hasAdjacentRepeat,
  LEVELS,
} from '../../../test/gameProperties';
import { createRange } from '../../utils/arrays';
import { PERSON_SUBJECT } from '../facesAndNames/subject';
import { OBJECT_SUBJECT } from '../objectRecall/subject';
import {
  createRecallTurns,
  listRecallOutcomes,
  rescheduleTurns,
} from './rules';

const INCORRECT_SCORE = { correctCount: 0, totalCount: 1 };
const CORRECT_SCORE = { correctCount: 1, totalCount: 1 };

const createObjectTurns = setup => createRecallTurns(OBJECT_SUBJECT, setup);

const createPersonTurns = setup => createRecallTurns(PERSON_SUBJECT, setup);

const buildObjects = (count, fields) =>
  createRange(count).map(index =>
    buildObjectPlace({
      item: `Item ${index}`,
      location: `Shelf ${index}`,
      ...fields,
    }),
  );

const listRecords = turns => turns.map(turn => turn.record);

const listChoicesFor = (turns, record) =>
  turns.filter(turn => turn.record === record).flatMap(turn => turn.choices);

describe.each([
  ['Object Recall', createObjectTurns, buildObjects(15)],
  [
    'Faces & Names',
    createPersonTurns,
    [...'ABCDEFGHIJKLMNO'].map(letter => buildPerson({ name: `${letter}na` })),
  ],
])('%s', (_, createTurns, records) => {
  test.each(LEVELS)(
    'level %i asks about a pool of 2 + level records',
    level => {
      checkGeneratedTurns(createTurns, { level, records }, turns => {
        expect(countDistinct(listRecords(turns))).toBe(2 + level);
        expect(turns).toHaveLength(level === 1 ? 9 : 12);
      });
    },
  );

  test.each(LEVELS)(
    'level %i offers the answer among distinct choices',
    level => {
      checkGeneratedTurns(
        createTurns,
        { level, records: records.slice(0, 3) },
        turns => {
          for (const { choices, correctChoice } of turns) {
            expect(countDistinct(choices)).toBe(level < 6 ? 3 : 4);
            expect(choices).toContain(correctChoice);
          }
        },
      );
    },
  );
});

test('offers exactly one of three spellings of a location', () => {
  const records = [
    buildObjectPlace({ item: 'Keys', location: 'Hall drawer' }),
    buildObjectPlace({ item: 'Stamps', location: 'hall drawer ' }),
    buildObjectPlace({ item: 'Tape', location: 'HALL DRAWER' }),
  ];

  checkGeneratedTurns(createObjectTurns, { level: 1, records }, turns => {
    for (const { choices, correctChoice } of turns) {
      expect(countDistinct(choices)).toBe(3);
      expect(choices.filter(choice => /hall drawer/i.test(choice))).toEqual([
        correctChoice,
      ]);
    }
  });
});

test.each(['Reading glasses', 'Eyeglasses'])(
  'does not offer the location of %j for "Glasses"',
  item => {
    const records = [
      buildObjectPlace({ item: 'Glasses', location: 'Car' }),
      buildObjectPlace({ item, location: 'Desk' }),
      buildObjectPlace({ item: 'Keys', location: 'Hook' }),
    ];

    checkGeneratedTurns(createObjectTurns, { level: 6, records }, turns => {
      expect(listChoicesFor(turns, records[0])).not.toContain('Desk');
    });
  },
);

test.each([
  ['relationship', { name: 'Eva Diaz', relationship: 'daughter' }],
  ['initials', { name: 'Rita Dunn' }],
])('does not offer a person with the same %s', (_, fields) => {
  const records = [
    buildPerson({ name: 'Rosa Diaz', relationship: 'Daughter' }),
    buildPerson(fields),
    buildPerson(),
  ];

  checkGeneratedTurns(createPersonTurns, { level: 6, records }, turns => {
    expect(listChoicesFor(turns, records[0])).not.toContain(fields.name);
  });
});

test('fills the pool with missed records, then the least recently asked', () => {
  const expectedRecords = [
    buildObjectPlace({
      lastAskedAt: '2027-01-07T12:00:00.000Z',
      wasMissed: true,
    }),
    buildObjectPlace({ lastAskedAt: null }),
    buildObjectPlace({ lastAskedAt: '2026-12-01T12:00:00.000Z' }),
  ];
  const records = [
    ...buildObjects(5, { lastAskedAt: '2027-01-01T12:00:00.000Z' }),
    ...expectedRecords,
  ];

  checkGeneratedTurns(createObjectTurns, { level: 1, records }, turns => {
    expect(new Set(listRecords(turns))).toEqual(new Set(expectedRecords));
  });
});

describe('after any series of misses', () => {
  const checkPlayedTurns = assertTurns =>
    fc.assert(
      fc.property(
        fc.integer(),
        fc.array(fc.constantFrom(CORRECT_SCORE, INCORRECT_SCORE), {
          minLength: 9,
          maxLength: 9,
        }),
        (seed, scores) => {
          const initialTurns = createObjectTurns({
            level: 1,
            records: buildObjects(3),
            random: createSeededRandom(seed),
          });
          assertTurns(
            scores.reduce(
              (turns, score, index) => rescheduleTurns(turns, index, score),
              initialTurns,
            ),
            scores,
          );
        },
      ),
    );

  test('a missed record returns two questions later', () => {
    checkPlayedTurns((turns, scores) => {
      for (const index of createRange(7).filter(
        scoreIndex => scores[scoreIndex] === INCORRECT_SCORE,
      )) {
        expect(turns[index + 2].record).toBe(turns[index].record);
      }
    });
  });

  test('the question count stays the same', () => {
    checkPlayedTurns(turns =>
      expect(turns.map(turn => turn.roundIndex)).toEqual(createRange(9)),
    );
  });

  test('no record is asked twice in a row', () => {
    checkPlayedTurns(turns =>
      expect(hasAdjacentRepeat(listRecords(turns))).toBe(false),
    );
  });
});

test('a record counts as missed even if its repeat is correct', () => {
  const turns = ['a', 'b', 'a'].map(id => ({ record: { id } }));

  expect(
    listRecallOutcomes(turns, [INCORRECT_SCORE, CORRECT_SCORE, CORRECT_SCORE]),
  ).toEqual([
    { id: 'a', wasMissed: true },
    { id: 'b', wasMissed: false },
  ]);
});
