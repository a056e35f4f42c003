import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/fakes/random';
import { buildPerson } from '../../../dev/scenarios/records';
import { playRules } from '../../../test/playRules';
import rules, { hasInitialsCue } from './rules';

/** Each entry is `[name, relationship, photoUri]`. */
const createSetup = (entries, seed = 1) => ({
  level: 10,
  records: entries.map(([name, relationship, photoUri = null]) =>
    buildPerson({ name, relationship, photoUri, lastAskedAnswer: name }),
  ),
  random: createSeededRandom(seed),
});

const listTurnsOfFirst = entries =>
  rules
    .createTurns(createSetup(entries))
    .filter(turn => turn.record.name === entries[0][0]);

const isSecondOffered = entries =>
  listTurnsOfFirst(entries)[0].choices.includes(entries[1][0]);

describe('without a photo', () => {
  test.each([
    ['Eva Diaz', 'my daughter'],
    ['Eva Diaz', 'Oldest child'],
    ['Eva Diaz', ''],
    ['Rita Dunn', 'Neighbor'],
    ['Rosa', 'Neighbor'],
    ['Aunt Rosa', 'Aunt'],
    ['Diaz', 'Neighbor'],
  ])('%j, %j is no distractor for the daughter Rosa Diaz', (...entry) => {
    expect(isSecondOffered([['Rosa Diaz', 'Daughter'], entry])).toBe(false);
  });

  test.each([
    ['Lily Diaz', 'Granddaughter'],
    ['Tom Diaz', 'Son'],
  ])('%j, %j is a distractor for the daughter Rosa Diaz', (...entry) => {
    expect(isSecondOffered([['Rosa Diaz', 'Daughter'], entry])).toBe(true);
  });

  test('a player who only matches initials does not get a perfect score', () => {
    const setup = createSetup([
      ['Rosa Diaz', 'Daughter'],
      ['Sam Okafor', 'Neighbor'],
      ['Tom Lee', 'Brother'],
    ]);

    const { marks } = playRules(rules, setup, turn => [
      hasInitialsCue(turn) ? turn.correctChoice : turn.choices[0],
    ]);

    expect(marks).toContain(false);
  });
});

describe('with a photo', () => {
  const rosaEntry = ['Rosa Diaz', 'Daughter', 'rosa.jpg'];

  test('another daughter is a distractor', () => {
    expect(isSecondOffered([rosaEntry, ['Eva Diaz', 'Daughter']])).toBe(true);
  });

  test('a person with the same initials is no distractor', () => {
    expect(isSecondOffered([rosaEntry, ['Rita Dunn', 'Neighbor']])).toBe(false);
  });
});

test.each([
  [
    ['Rosa', 'Daughter'],
    [true, false],
  ],
  [
    ['Rosa', ''],
    [true, true],
  ],
  [
    ['Rosa', 'Daughter', 'rosa.jpg'],
    [true, true],
  ],
])('the questions about %j give the initials: %j', (entry, expected) => {
  const turns = listTurnsOfFirst([entry, ['Sam', 'Neighbor']]);

  expect(turns.map(hasInitialsCue)).toEqual(expected);
});

test('exactly one of four choices fits the spoken cue', () => {
  const entryArbitrary = fc.tuple(
    fc.constantFrom('Ann', 'ann', 'Amy', 'Bob', 'Bea', 'Cy', 'Dot'),
    fc.constantFrom('Friend', 'friend', 'Niece', 'Son', ''),
    fc.constantFrom(null, 'photo.jpg'),
  );

  fc.assert(
    fc.property(
      fc.array(entryArbitrary, { minLength: 2 }),
      fc.integer(),
      (entries, seed) => {
        for (const turn of rules.createTurns(createSetup(entries, seed))) {
          const { name, relationship } = turn.record;
          const trueNames = entries
            .filter(([otherName, otherRelationship]) =>
              hasInitialsCue(turn)
                ? otherName[0].toLowerCase() === name[0].toLowerCase()
                : otherRelationship.toLowerCase() ===
                  relationship.toLowerCase(),
            )
            .map(([otherName]) => otherName.toLowerCase());

          expect(turn.choices).toHaveLength(4);
          expect(
            turn.choices.filter(choice =>
              trueNames.includes(choice.toLowerCase()),
            ),
          ).toEqual([name]);
        }
      },
    ),
  );
});
