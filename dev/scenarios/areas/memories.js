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
  listPastDates,
  padRecords,
  scaleCount,
} from './generators';

const OBJECTS = [
  ['Reading glasses', 'Bedside table', 'glasses.jpg'],
  ['House keys', 'Hook by the front door', 'keys.jpg'],
  ['Checkbook', 'Hall drawer', null],
  ['Pill box', 'Kitchen shelf', null],
  ['Passport', 'Blue folder in the desk', null],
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

const listSamplePeople = () => [
  {
    name: 'Rosa Diaz',
    relationship: 'Daughter',
    birthday: '03-14',
    notes: 'Visits on Sundays. Loves tulips.',
    photoUri: 'rosa.jpg',
  },
  {
    name: 'Sam Okafor',
    relationship: 'Neighbor',
    notes: 'Has the spare key.',
    photoUri: 'sam.jpg',
  },
  {
    name: 'Lily Diaz',
    relationship: 'Granddaughter',
    birthday: getRelativeDate(1).slice(5),
    notes: 'Plays the flute.',
    photoUri: 'lily.jpg',
  },
  {
    name: 'Anna Lee',
    relationship: 'Friend from choir',
    notes: 'Drives me on Thursdays.',
    photoUri: 'anna.jpg',
  },
  { name: "Tom O'Brien", relationship: 'Brother', photoUri: 'tom.jpg' },
  { name: 'José Rivera', relationship: 'Pharmacist', photoUri: 'jose.jpg' },
];

export const buildSample = () => ({
  people: listSamplePeople().map(buildPerson),
  objectPlaces: OBJECTS.map(([item, location, photoUri]) =>
    buildObjectPlace({ item, location, photoUri }),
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
      birthday: '09-30',
      notes: createText(1000),
      photoUri: index === 0 ? 'sam.jpg' : null,
    }),
  ),
  objectPlaces: createRange(3).map(index =>
    buildObjectPlace({
      item: createText(40, index),
      location: createText(80, index),
      photoUri: index === 0 ? 'glasses.jpg' : null,
    }),
  ),
  notes: [buildNote({ title: createText(80), body: createText(5000) })],
});

export const buildHeavyUse = dayCount => {
  const records = buildSample();
  const dates = listPastDates(dayCount);
  return {
    people: padRecords(records.people, scaleCount(500, dayCount), index =>
      buildPerson({
        name: `${FIRST_NAMES[index % 7]} ${LAST_NAMES[index % 5]} ${index}`,
        relationship: 'Friend',
        notes: 'We met at the library. Likes crosswords and long walks.',
      }),
    ),
    objectPlaces: padRecords(
      records.objectPlaces,
      scaleCount(500, dayCount),
      index =>
        buildObjectPlace({
          item: `Photo album ${index}`,
          location: `Attic shelf ${index % 40}`,
        }),
    ),
    notes: padRecords(records.notes, scaleCount(1000, dayCount), index =>
      buildNote({
        title: `Recipe ${index}`,
        body: 'Mix the flour and butter, then bake until golden. '
          .repeat(1 + (index % 12))
          .trim(),
        updatedAt: convertToTimestamp(dates[(index * 3) % dayCount], '15:00'),
      }),
    ),
  };
};
