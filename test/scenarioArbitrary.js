// Generates any data set that the app can store, as a scenario for `createTestStore`.
import fc from 'fast-check';
import { GAME_IDS, MAX_LEVEL, MIN_LEVEL } from '../src/constants/games';
import { ROUTINE_CATEGORIES } from '../src/constants/routine';
import { SESSION_LENGTHS_MIN, TEXT_SCALES } from '../src/constants/settings';
import { parseRecord } from '../src/domain/fieldRules';
import * as recordRules from '../src/domain/recordRules';

const SPECIAL_TEXTS = ['__proto__', 'null', `"'\\`, 'a\r\nb\u2028c\uFEFFd'];

const createRecord = fields => fc.record(fields, { noNullPrototype: true });

const id = fc.noShrink(fc.noBias(fc.uuid()));
const flag = fc.boolean();
const count = fc.nat();
const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 40, size: 'max' }),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(...SPECIAL_TEXTS),
);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2200-01-01'), noInvalidDate: true })
  .map(instant => instant.toISOString());
const date = timestamp.map(value => value.slice(0, 10));
const time = timestamp.map(value => value.slice(11, 16));
const gameId = fc.constantFrom(...GAME_IDS);
const level = fc.integer({ min: MIN_LEVEL, max: MAX_LEVEL });
const accuracy = fc.nat(97).map(correctCount => correctCount / 97);
const lengthMin = fc.constantFrom(...SESSION_LENGTHS_MIN);
const photo = fc.base64String({ minLength: 4, maxLength: 200 });

const RECALL_FIELDS = {
  lastAskedAt: fc.option(timestamp),
  wasMissed: flag,
  createdAt: timestamp,
  updatedAt: timestamp,
};

const createTable = fields =>
  fc.array(createRecord({ id, ...fields }), { maxLength: 4 });

/** Keeps the records that an editor with `rules` saves, in their saved form. */
const createEditedTable = (rules, fields) =>
  createTable(fields).map(rows =>
    rows.flatMap(row => {
      const { record, errors } = parseRecord(rules, row);
      return Object.keys(errors).length === 0 ? [{ ...row, ...record }] : [];
    }),
  );

const listIds = records => records.map(record => record.id);

const createTickTable = (parentField, parents, fields) =>
  parents.length === 0
    ? fc.constant([])
    : fc.uniqueArray(
        createRecord({
          id,
          [parentField]: fc.constantFrom(...listIds(parents)),
          date: fc.oneof(date, fc.constant('2027-01-08')),
          tickedAt: timestamp,
          ...fields,
        }),
        { selector: tick => tick.date + tick[parentField] + tick.doseTime },
      );

const independentTables = createRecord({
  people: createEditedTable(recordRules.PERSON_RULES, {
    name: text,
    relationship: text,
    notes: text,
    photoUri: fc.constantFrom(null, 'first.jpg', 'second.jpg'),
    useInGames: flag,
    ...RECALL_FIELDS,
  }),
  objectPlaces: createEditedTable(recordRules.OBJECT_PLACE_RULES, {
    item: text,
    location: text,
    ...RECALL_FIELDS,
  }),
  medications: createEditedTable(recordRules.MEDICATION_RULES, {
    name: text,
    dose: text,
    times: fc.array(time),
    notes: text,
    showOnToday: flag,
    updatedAt: timestamp,
  }),
  appointments: createEditedTable(recordRules.APPOINTMENT_RULES, {
    title: text,
    startsAt: timestamp.map(value => value.slice(0, 16)),
    place: text,
    notes: text,
  }),
  notes: createEditedTable(recordRules.NOTE_RULES, {
    title: text,
    body: text,
    updatedAt: timestamp,
  }),
  emergencyContacts: createEditedTable(recordRules.EMERGENCY_CONTACT_RULES, {
    name: text,
    relationship: text,
    phone: fc.stringMatching(/^\+?[0-9 ()-]{3,24}$/),
    order: count,
  }),
  routineItems: createEditedTable(recordRules.ROUTINE_ITEM_RULES, {
    label: text,
    category: fc.constantFrom(...ROUTINE_CATEGORIES),
    order: count,
    active: flag,
    keepWithDoses: flag,
    createdDate: date,
  }),
  gameLevels: fc.uniqueArray(
    createRecord({
      gameId,
      level,
      recentAccuracies: fc.array(accuracy, { maxLength: 5 }),
    }),
    { selector: gameLevel => gameLevel.gameId },
  ),
  sessions: createTable({
    lengthMin,
    startedAt: timestamp,
    endedAt: fc.option(timestamp),
    gamesCompleted: count,
  }),
});

const addDependentTables = tables =>
  createRecord({
    doseTicks: createTickTable('medicationId', tables.medications, {
      doseTime: time,
    }),
    routineTicks: createTickTable('itemId', tables.routineItems),
    gameResults: createTable({
      gameId,
      sessionId: fc.constantFrom(null, ...listIds(tables.sessions)),
      level,
      accuracy,
      durationSec: count,
      playedAt: timestamp,
      playedDate: date,
      skipped: flag,
    }),
  }).map(dependentTables => ({ ...tables, ...dependentTables }));

export const scenarioArbitrary = createRecord({
  records: independentTables.chain(addDependentTables),
  photos: createRecord({ 'first.jpg': photo, 'second.jpg': photo }),
  settings: createRecord({
    defaultLengthMin: lengthMin,
    reminderEnabled: flag,
    reminderTime: time,
    textScale: fc.constantFrom(...Object.values(TEXT_SCALES)),
    highContrast: flag,
    gentlePace: flag,
    simplified: flag,
    voiceGuidance: flag,
  }),
});
