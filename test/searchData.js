// The records of one user, for the tests of search. Today is Friday, January 8, 2027.
import {
  buildAppointment,
  buildEmergencyCard,
  buildEmergencyContact,
  buildMedication,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
} from '../dev/scenarios/records';
import { RECORD_TYPES } from '../src/domain/records';
import {
  createSearchIndex,
  SEARCH_TABLES,
} from '../src/domain/search/searchIndex';
import { searchRecords } from '../src/domain/search/searchRecords';

export const SEARCH_RECORDS = {
  people: [
    { name: 'Rosa Diaz', relationship: 'Daughter', birthday: '03-14' },
    { name: 'Lily', relationship: 'Granddaughter', birthday: '01-09' },
    { name: 'Will', relationship: 'Grandson', birthday: '01-02' },
    { name: 'Sam', relationship: 'Neighbor', notes: 'Has the spare key.' },
    { name: 'Anna', relationship: 'Friend', notes: 'Drives me to choir.' },
    { name: 'José', relationship: 'Pharmacist' },
  ].map(buildPerson),
  objectPlaces: [
    ['Reading glasses', 'Bedside table'],
    ['Car key', 'Hook by the door'],
    ['Hearing aids', 'Blue dish'],
    ['Handbag', 'Hall closet'],
    ['T.V. remote', 'Sofa'],
    ['Medicare card', 'Desk'],
    ['Spare batteries', 'Kitchen drawer'],
  ].map(([item, location]) => buildObjectPlace({ item, location })),
  medications: [
    { name: 'Metformin', times: ['08:00', '18:00'], notes: 'For diabetes.' },
    {
      name: 'Lisinopril',
      dose: '10 mg',
      times: ['22:00'],
      notes: 'Blood pressure, heart.',
    },
    { name: 'Alendronate', dose: '70 mg', frequency: 'weekly', weekdays: [0] },
  ].map(buildMedication),
  appointments: [
    ['Dentist', '2027-01-15T10:30', 'Oak Street'],
    ['Physical therapy', '2027-01-08T15:30', ''],
    ['Salon', '2027-01-09T09:15', ''],
    ['Dr. Patel', '2027-01-12T09:15', 'Riverside Clinic'],
    ['Eye check', '2027-02-01T14:00', ''],
    ['Flu shot', '2026-10-20T11:00', ''],
  ].map(([title, startsAt, place]) =>
    buildAppointment({ title, startsAt, place }),
  ),
  notes: [
    ['Trash day', 'Cans go to the curb on Mondays.'],
    ['Wi-Fi password', 'tulips1944'],
    ['Papers', 'My will is in the safe.'],
    ['Plumber', 'Joe, (202) 555-0199'],
  ].map(([title, body]) => buildNote({ title, body })),
  emergencyContacts: [
    buildEmergencyContact({ name: 'Rosa', relationship: 'Daughter' }),
    buildEmergencyContact({ name: 'Tom', phone: '303 555 0178' }),
  ],
  emergencyCards: [
    buildEmergencyCard({
      name: 'Helen',
      birthDate: '1944-05-02',
      allergies: 'Penicillin',
      address: '12 Maple Lane',
    }),
  ],
  routineItems: [buildRoutineItem({ label: 'Water the ferns' })],
};

const getMatchName = ({ table, record }) => {
  const { nameField, nouns } = RECORD_TYPES[table];
  return table === 'emergencyCards' ? nouns.singular : record[nameField];
};

/** Returns `runSearch(query)`, which returns the status and the names of the matches. */
export const createSearchRunner = (
  recordsByTable,
  currentDate = '2027-01-08',
) => {
  const searchIndex = createSearchIndex(
    Object.fromEntries(
      SEARCH_TABLES.map(table => [table, recordsByTable[table] ?? []]),
    ),
    currentDate,
  );
  return query => {
    const { status, matches } = searchRecords(
      searchIndex,
      query,
      `${currentDate}T09:41`,
    );
    return { status, names: matches.map(getMatchName) };
  };
};
