import { createRange } from '../../src/utils/arrays';
import {
  buildAppointment,
  buildEmergencyContact,
  buildMedication,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
} from './records';

const WORDS = [
  'Margaret',
  'Eleanor',
  'Whitfield',
  'from',
  'the',
  'garden',
  'club',
];

/** Returns `length` characters. Each `variant` starts with a different word. */
const createText = (length, variant = 0) =>
  createRange(length)
    .map(index => WORDS[(index + variant) % WORDS.length])
    .join(' ')
    .slice(0, length)
    .replace(/ $/, 's');

/** Every text field at its maximum length. */
export const createLongestScenario = () => ({
  records: {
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
    medications: [
      buildMedication({
        name: createText(60),
        dose: createText(40),
        times: ['06:00', '10:00', '12:30', '22:45'],
        notes: createText(5000),
        showOnToday: true,
      }),
    ],
    appointments: [
      buildAppointment({
        title: createText(80),
        place: createText(120),
        notes: createText(5000),
      }),
    ],
    notes: [buildNote({ title: createText(80), body: createText(5000) })],
    emergencyContacts: [
      buildEmergencyContact({
        name: createText(60),
        relationship: createText(40),
        phone: '+880 123 456 789 012',
      }),
    ],
    routineItems: [buildRoutineItem({ label: createText(60) })],
  },
});
