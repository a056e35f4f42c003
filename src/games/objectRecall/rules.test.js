import fc from 'fast-check';
import { createSeededRandom } from '../../../dev/fakes/random';
import { buildObjectPlace } from '../../../dev/scenarios/records';
import { createRange } from '../../utils/arrays';
import rules from './rules';

/** Each entry is `[item, location]`. */
const createTurns = (entries, seed) =>
  rules.createTurns({
    level: 10,
    records: entries.map(([item, text]) =>
      buildObjectPlace({ item, location: text, lastAskedAnswer: text }),
    ),
    random: createSeededRandom(seed),
  });

/** Returns the choices offered for the first of `entries` over many games. */
const listChoices = entries =>
  createRange(30)
    .flatMap(seed => createTurns(entries, seed))
    .filter(turn => turn.record.item === entries[0][0])
    .flatMap(turn => turn.choices);

test.each([
  ['In my purse', 'In the purse'],
  ['Next to my bed', 'By my bed'],
  ['Hall drawer', 'HALL  DRAWER'],
  ['Top drawer', 'Chest of drawers'],
  ['Bedside table', 'By my bed'],
  ['Bookshelves', 'On the shelf'],
  ['Bookshelf', 'Bookcase'],
  ['With the keys', 'Keyring'],
  ['Café table', 'At the cafe'],
  ['Handbag', 'My purse'],
  ['Fridge door', 'On the refrigerator'],
  ['Nightstand', 'Bedroom'],
  ['Recliner', 'Living room'],
  ['???', '???'],
])(
  'the location %j never has the distractor %j',
  (trueLocation, otherLocation) => {
    const [{ choices }] = createTurns(
      [
        ['Wallet', trueLocation],
        ['Stamps', otherLocation],
      ],
      1,
    ).filter(turn => turn.record.item === 'Wallet');

    expect(
      choices.filter(choice => [trueLocation, otherLocation].includes(choice)),
    ).toEqual([trueLocation]);
  },
);

test.each([
  ['In my purse', 'In the purse'],
  ['Next to my bed', 'By my bed'],
])('%j and %j are never both distractors', (...locations) => {
  const { choices } = createTurns(
    [
      ['Keys', 'Hook'],
      ['Wallet', locations[0]],
      ['Stamps', locations[1]],
    ],
    1,
  ).find(turn => turn.record.item === 'Keys');

  expect(choices.filter(choice => locations.includes(choice))).toHaveLength(1);
});

test.each([
  ['In the purse', 'In the car'],
  ['Kitchen shelf', 'Garage'],
  ['Purse', 'Kitchen shelf'],
  ['By the TV', 'Hall drawer'],
])(
  'the location %j can have the distractor %j',
  (trueLocation, otherLocation) => {
    expect(
      listChoices([
        ['Wallet', trueLocation],
        ['Stamps', otherLocation],
      ]),
    ).toContain(otherLocation);
  },
);

test.each([
  ['Wallet', 'Bookshelf', /book|shelf/i],
  ['Pills', 'Medicine cabinet', /cabinet|bathroom/i],
  ['Plant food', 'By the window', /Windowsill/],
  ['Mailbox key', 'Hook', /Mailbox/],
])('%j in %j has no built-in distractor like %s', (item, text, pattern) => {
  const distractors = listChoices([
    [item, text],
    ['Stamps', 'Desk'],
  ]).filter(choice => choice !== text);

  expect(distractors.filter(choice => pattern.test(choice))).toEqual([]);
});

test.each([
  ['Glasses', 'Reading glasses'],
  ['Reading glasses', 'Glasses'],
  ['Glasses', 'Spectacles'],
  ['My keys', 'Car key'],
])('%j is not offered the location of %j', (item, otherItem) => {
  expect(
    listChoices([
      [item, 'Hook'],
      [otherItem, 'Desk'],
    ]),
  ).not.toContain('Desk');
});

test('"House keys" can be offered the location of "Car keys"', () => {
  expect(
    listChoices([
      ['House keys', 'Hook'],
      ['Car keys', 'Desk'],
    ]),
  ).toContain('Desk');
});

test('a second location of an item is not offered through another item', () => {
  const choices = listChoices([
    ['Glasses', 'Car'],
    ['Reading glasses', 'Desk'],
    ['Stamps', 'On my desk'],
  ]);

  expect(choices).not.toContain('On my desk');
});

test('exactly one of four choices is true, however the records are worded', () => {
  // The texts of one list mean the same.
  const itemLists = [
    ['Keys', 'my key', 'KEYS'],
    ['Glasses', 'Eyeglasses', 'Spectacles'],
    ['Hearing aids', 'Hearing-aid'],
    ['Battery', 'Batteries'],
  ];
  const locationLists = [
    ['Purse', 'In my purse', 'in the handbag'],
    ['Next to my bed', 'By my bed', 'Bedside', 'Nightstand'],
    ['Bookshelf', 'On the bookshelves', 'Bookcase'],
    ['Windowsill', 'On the window sill'],
    ['Hook', 'On the hooks.'],
  ];
  const findList = (lists, text) => lists.find(list => list.includes(text));
  const entryArbitrary = fc.tuple(
    fc.constantFrom(...itemLists.flat()),
    fc.constantFrom(...locationLists.flat()),
  );

  fc.assert(
    fc.property(
      fc.array(entryArbitrary, { minLength: 3 }),
      fc.integer(),
      (entries, seed) => {
        for (const { record, choices } of createTurns(entries, seed)) {
          const trueTexts = entries
            .filter(([item]) => findList(itemLists, item).includes(record.item))
            .flatMap(([, text]) => findList(locationLists, text));

          expect(choices).toHaveLength(4);
          expect(choices.filter(choice => trueTexts.includes(choice))).toEqual([
            record.location,
          ]);
        }
      },
    ),
  );
});
