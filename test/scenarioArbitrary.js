// Generates data sets that the record definitions call storable, as scenarios for
// `createTestStore`. Each field draws from the sample values that it accepts, so
// a new field needs a change here only for a new kind of value.
import fc from 'fast-check';
import { GAME_IDS } from '../src/constants/games';
import { ROUTINE_CATEGORIES } from '../src/constants/routine';
import { RECORD_TYPES, TABLE_NAMES } from '../src/domain/records';
import { FREQUENCIES } from '../src/domain/schedule';

const PHOTO_NAMES = ['first.jpg', 'second.jpg'];
const SPECIAL_TEXTS = [
  '+1 202 555 0143',
  '',
  '__proto__',
  `"'\\`,
  'a\r\nb\u2028c\uFEFF\uFFFD',
];

const timestamp = fc
  .date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
  .map(instant => instant.toISOString());
const sliceTimestamp = (start, end) =>
  timestamp.map(value => value.slice(start, end));
const time = sliceTimestamp(11, 16);
const accuracy = fc.nat(97).map(correctCount => correctCount / 97);

const SAMPLE_VALUES = [
  ...[null, true, false, 0, 1, 5, 7, 10, 180, -300],
  ...[...SPECIAL_TEXTS, ...GAME_IDS, ...ROUTINE_CATEGORIES, ...FREQUENCIES],
  ...[
    fc.uuid(),
    fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
    fc.string({ unit: 'grapheme' }),
    timestamp,
    sliceTimestamp(0, 10),
    sliceTimestamp(0, 16),
    sliceTimestamp(5, 10),
    time,
    accuracy,
    ...[time, accuracy, fc.nat(6)].map(item =>
      fc.uniqueArray(item, { maxLength: 4 }),
    ),
  ].flatMap(arbitrary => fc.sample(arbitrary, { numRuns: 12 })),
];

const createObjectArbitrary = (keys, createArbitrary) =>
  fc.record(Object.fromEntries(keys.map(key => [key, createArbitrary(key)])), {
    noNullPrototype: true,
  });

const createTableArbitrary = table => {
  const { fields, photoField, isStorableRecord } = RECORD_TYPES[table];
  const record = createObjectArbitrary(Object.keys(fields), name =>
    name === photoField
      ? fc.constantFrom(null, ...PHOTO_NAMES)
      : fc.constantFrom(
          ...SAMPLE_VALUES.filter(value => fields[name].isStorable(value)),
        ),
  );
  return fc.array(record.filter(isStorableRecord ?? Boolean), { maxLength: 4 });
};

const assignParents = (records, { field }, parents) =>
  records
    .slice(0, parents.length)
    .map((record, index) => ({ ...record, [field]: parents[index].id }));

const removeDuplicates = (records, keyNames) => [
  ...new Map(
    records.map(record => [keyNames.map(name => record[name]).join(), record]),
  ).values(),
];

const applyConstraints = candidatesByTable => {
  const tables = {};
  for (const table of TABLE_NAMES) {
    const { foreignKey, uniqueKeys = [['id']] } = RECORD_TYPES[table];
    const candidates = candidatesByTable[table];
    tables[table] = uniqueKeys.reduce(
      removeDuplicates,
      foreignKey
        ? assignParents(candidates, foreignKey, tables[foreignKey.parentTable])
        : candidates,
    );
  }
  return tables;
};

export const scenarioArbitrary = fc.record({
  records: createObjectArbitrary(TABLE_NAMES, createTableArbitrary).map(
    applyConstraints,
  ),
  photos: createObjectArbitrary(PHOTO_NAMES, () =>
    fc.base64String({ minLength: 4, maxLength: 200 }),
  ),
});
