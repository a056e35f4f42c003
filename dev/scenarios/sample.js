import { createRange } from '../../src/utils/arrays';
import { buildGameHistory } from './history';
import portraits from './portraits.json';
import {
  buildAppointment,
  buildEmergencyContact,
  buildMedication,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
  buildTick,
  convertToTimestamp,
  getRelativeDate,
} from './records';

const PLAYED_DAY_OFFSETS = [
  -29, -28, -26, -24, -23, -21, -20, -17, -16, -14, -12, -11, -9, -6, -5, -3,
  -2, -1,
];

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

const APPOINTMENTS = [
  ['Eye check', 4, '10:30', 'Riverside Clinic'],
  ['Haircut', 13, '14:00', 'Maple Street Salon'],
  ['Dentist', -24, '09:15', 'Oak Dental'],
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

const ROUTINE = [
  ['Take a short walk', 'movement'],
  ['Eat a good meal', 'meals'],
  ['Drink some water', 'hydration'],
  ['Water the ferns', 'other'],
];

/** A month of use, up to this morning. */
export const createSampleScenario = () => {
  const medications = [
    buildMedication({
      times: ['08:00', '18:00'],
      notes: 'Take with food.',
      showOnToday: true,
    }),
    buildMedication({
      name: 'Alendronate',
      dose: '70 mg',
      times: ['07:00'],
      notes: 'Sundays only.',
    }),
  ];
  const routineItems = ROUTINE.map(([label, category]) =>
    buildRoutineItem({ label, category, createdDate: getRelativeDate(-29) }),
  );
  const routineTicks = createRange(30).flatMap(age =>
    routineItems
      .slice(0, 1 + (age % 4))
      .map(item => buildTick({ itemId: item.id, date: getRelativeDate(-age) })),
  );

  return {
    settings: { lastBackupDate: getRelativeDate(-6) },
    photos: {
      'rosa.jpg': portraits[0],
      'sam.jpg': portraits[1],
      'lily.jpg': portraits[2],
    },
    records: {
      people: PEOPLE.map(([name, relationship, notes, photoUri]) =>
        buildPerson({ name, relationship, notes, photoUri }),
      ),
      objectPlaces: OBJECTS.map(([item, location]) =>
        buildObjectPlace({ item, location }),
      ),
      medications,
      doseTicks: [
        buildTick({ medicationId: medications[0].id, doseTime: '08:00' }),
      ],
      appointments: APPOINTMENTS.map(([title, dayOffset, time, place]) =>
        buildAppointment({
          title,
          startsAt: `${getRelativeDate(dayOffset)}T${time}`,
          place,
        }),
      ),
      notes: NOTES.map(([title, body, dayOffset]) =>
        buildNote({
          title,
          body,
          updatedAt: convertToTimestamp(getRelativeDate(dayOffset), '15:00'),
        }),
      ),
      emergencyContacts: [
        buildEmergencyContact({ relationship: 'Daughter' }),
        buildEmergencyContact({
          name: 'Sam Okafor',
          relationship: 'Neighbor',
          phone: '202 555 0178',
        }),
      ],
      routineItems,
      routineTicks,
      ...buildGameHistory(PLAYED_DAY_OFFSETS.map(getRelativeDate), 7),
    },
  };
};
