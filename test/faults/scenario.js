// The stored data that each fault test starts from.
import portraits from '../../dev/scenarios/portraits.json';
import {
  buildAppointment,
  buildDoseTick,
  buildEmergencyContact,
  buildGameLevel,
  buildGameResult,
  buildMedication,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
  buildSession,
  buildRoutineTick,
} from '../../dev/scenarios/records';

// The date of the fake clock, which is not installed yet when this module loads.
const CURRENT_DATE = '2027-01-08';

export const PERSON = buildPerson({ photoUri: 'anna.jpg' });
export const OBJECT_PLACE = buildObjectPlace();
export const MEDICATION = buildMedication({
  times: ['08:00', '18:00'],
});
export const APPOINTMENT = buildAppointment({ startsAt: '2027-01-12T10:30' });
export const NOTE = buildNote();
export const FIRST_CONTACT = buildEmergencyContact();
const SECOND_CONTACT = buildEmergencyContact({ name: 'Sam Okafor' });
export const TICKED_ITEM = buildRoutineItem();
export const UNTICKED_ITEM = buildRoutineItem({ label: 'Stretch' });

export const SCENARIO = {
  // The fake image picker returns `portraits[0]`, so an import changes the photo.
  photos: { [PERSON.photoUri]: portraits[1] },
  records: {
    people: [PERSON],
    objectPlaces: [OBJECT_PLACE],
    medications: [MEDICATION],
    doseTicks: [buildDoseTick(MEDICATION, { date: CURRENT_DATE })],
    appointments: [APPOINTMENT],
    notes: [NOTE],
    emergencyContacts: [FIRST_CONTACT, SECOND_CONTACT],
    routineItems: [TICKED_ITEM, UNTICKED_ITEM],
    routineTicks: [
      buildRoutineTick({ itemId: TICKED_ITEM.id, date: CURRENT_DATE }),
    ],
    gameLevels: [buildGameLevel({ recentAccuracies: [1, 1] })],
    sessions: [buildSession()],
    gameResults: [buildGameResult({ playedDate: '2027-01-07' })],
  },
};
