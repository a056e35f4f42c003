import { createRange } from '../../../src/utils/arrays';
import {
  buildNote,
  buildObjectPlace,
  buildPerson,
  convertToTimestamp,
  getRelativeDate,
} from '../records';
import {
  createText,
  DECADE_DAY_COUNT,
  listPastDates,
  padRecords,
} from './generators';

const PEOPLE = [
  ['Rosa Diaz', 'Daughter', 'Visits on Sundays. Loves tulips.', 'rosa.jpg'],
  ['Sam Okafor', 'Neighbor', 'Has the spare key.', 'sam.jpg'],
  [
    'Lily Diaz',
    'Granddaughter',
    'Birthday on May 2. Plays the flute.',
    'lily.jpg',
  ],
  ['Anna Lee', 'Friend from choir', 'Drives me on Thursdays.', null],
  ["Tom O'Brien", 'Brother', '', null],
  ['José Rivera', 'Pharmacist', '', null],
];

const OBJECTS = [
  ['Reading glasses', 'Bedside table'],
  ['House keys', 'Hook by the front door'],
  ['Checkbook', 'Hall drawer'],
  ['Pill box', 'Kitchen shelf'],
  ['Passport', 'Blue folder in the desk'],
];

const NOTES = [
  [
    'Trash day',
    'Put the cans out on Tuesday night. Recycling goes every other week.',
    -2,
  ],
  ['Television', 'Use the gray remote. Press Input, then choose HDMI 1.', -9],
  [
    'Gift ideas',
    'Lily would like sheet music.\nRosa mentioned garden gloves.',
    -20,
  ],
];

const FIRST_NAMES = ['Walter', 'Émile', 'Grace', 'Noor', 'Ben', 'Mei', 'Carla'];
const LAST_NAMES = ['Young', 'Álvarez', 'Patel', 'Kim', 'Dubois'];

export const buildSample = () => ({
  people: PEOPLE.map(([name, relationship, notes, photoUri]) =>
    buildPerson({ name, relationship, notes, photoUri }),
  ),
  objectPlaces: OBJECTS.map(([item, location]) =>
    buildObjectPlace({ item, location }),
  ),
  notes: NOTES.map(([title, body, dayOffset]) =>
    buildNote({
      title,
      body,
      updatedAt: convertToTimestamp(getRelativeDate(dayOffset), '15:00'),
    }),
  ),
});

export const buildLongest = () => ({
  people: createRange(3).map(index =>
    buildPerson({
      name: createText(60, index),
      relationship: createText(40, index),
      notes: createText(1000),
    }),
  ),
  objectPlaces: createRange(3).map(index =>
    buildObjectPlace({
      item: createText(40, index),
      location: createText(80, index),
    }),
  ),
  notes: [buildNote({ title: createText(80), body: createText(5000) })],
});

export const buildLarge = () => {
  const records = buildSample();
  const dates = listPastDates(DECADE_DAY_COUNT);
  return {
    people: padRecords(records.people, 500, index =>
      buildPerson({
        name: `${FIRST_NAMES[index % 7]} ${LAST_NAMES[index % 5]} ${index}`,
        relationship: 'Friend',
        notes: 'We met at the library. Likes crosswords and long walks.',
      }),
    ),
    objectPlaces: padRecords(records.objectPlaces, 500, index =>
      buildObjectPlace({
        item: `Photo album ${index}`,
        location: `Attic shelf ${index % 40}`,
      }),
    ),
    notes: padRecords(records.notes, 1000, index =>
      buildNote({
        title: `Recipe ${index}`,
        body: 'Mix the flour and butter, then bake until golden. '
          .repeat(1 + (index % 12))
          .trim(),
        updatedAt: convertToTimestamp(dates[index * 3], '15:00'),
      }),
    ),
  };
};
