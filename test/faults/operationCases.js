// The operations that write. A case has a `name`, the `thunk` to dispatch and
// `atomicKeys`, the keys of the compared state that must change together. Its
// optional fields are:
// - `device` overrides fields of `createDevice`.
// - `prepareContext(context)` runs before the thunk, without faults.
// - `readState(context)` resolves the compared state, instead of `readAppState`.
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { MIGRATIONS } from '../../src/database/migrations';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import {
  deleteAppointment,
  saveAppointment,
} from '../../src/operations/appointments';
import {
  deleteContact,
  reorderContacts,
  saveContact,
} from '../../src/operations/contacts';
import { deleteAllData } from '../../src/operations/deleteAllData';
import { deleteUnusedPhotos } from '../../src/operations/deleteUnusedPhotos';
import { recordGameResult } from '../../src/operations/games';
import {
  deleteMedication,
  saveMedication,
} from '../../src/operations/medications';
import { deleteNote, saveNote } from '../../src/operations/notes';
import {
  deleteObjectPlace,
  saveObjectPlace,
} from '../../src/operations/objectPlaces';
import {
  deletePerson,
  importPhoto,
  savePerson,
} from '../../src/operations/people';
import { changeReminder } from '../../src/operations/reminder';
import { restoreBackup } from '../../src/operations/restoreBackup';
import {
  addRoutineSuggestion,
  removeRoutineItem,
  reorderRoutine,
  saveRoutineItem,
} from '../../src/operations/routine';
import {
  endSession,
  skipGame,
  startSession,
} from '../../src/operations/session';
import { updateSettings } from '../../src/operations/settings';
import { startApp } from '../../src/operations/startApp';
import { setDoseTick, setRoutineTick } from '../../src/operations/ticks';
import { selectSession } from '../../src/store/sessionSlice';
import { getTimestamp } from '../../src/utils/dates';
import backupContent from '../fixtures/v1/backup.json';
import {
  APPOINTMENT,
  FIRST_CONTACT,
  MEDICATION,
  NOTE,
  OBJECT_PLACE,
  PERSON,
  SECOND_CONTACT,
  TICKED_DOSE,
  TICKED_ITEM,
  UNTICKED_DOSE,
  UNTICKED_ITEM,
} from './scenario';

const createCases = (thunksByName, sharedFields) =>
  Object.entries(thunksByName).map(([name, thunk]) => ({
    name,
    thunk,
    atomicKeys: ['records', 'session'],
    ...sharedFields,
  }));

const omitId = record => ({ ...record, id: undefined });

/** Follows `thunk` with the cleanup that closing the person editor starts. */
const addPhotoCleanup = thunk => async dispatch => {
  try {
    await dispatch(thunk);
  } finally {
    await dispatch(deleteUnusedPhotos());
  }
};

const replacePhoto = person => async dispatch => {
  const { photoUri } = await dispatch(importPhoto('library'));
  await dispatch(savePerson({ ...person, photoUri }));
};

/** Records a perfect game, in the current session if one has started. */
const completeGame =
  (gameId, recallOutcomes = []) =>
  (dispatch, getState) =>
    dispatch(
      recordGameResult({
        gameId,
        sessionId: selectSession(getState()).id,
        level: 1,
        durationSec: 120,
        playedAt: getTimestamp(),
        score: { correctCount: 9, totalCount: 9 },
        recallOutcomes,
      }),
    );

const prepareSession = ({ store }) => store.dispatch(startSession(7));

const prepareReminder = ({ store }) =>
  store.dispatch(changeReminder({ reminderEnabled: true }));

const preparePreviousSchema = ({ services }) =>
  migrateDatabase(services.database, MIGRATIONS.slice(0, -1));

const readSchema = ({ runQuery }) =>
  runQuery(async ({ execute }) => ({
    schema: await execute('SELECT sql FROM sqlite_schema ORDER BY name'),
    version: await execute('PRAGMA user_version'),
  }));

const SETTINGS_KEYS = ['storedSettings', 'appliedSettings', 'reminder'];

export const OPERATION_CASES = [
  ...createCases({
    'adding a person': savePerson({ ...omitId(PERSON), photoUri: null }),
    'editing a person': savePerson({ ...PERSON, name: 'Anna Li' }),
    'replacing a photo': addPhotoCleanup(replacePhoto(PERSON)),
    'removing a photo': addPhotoCleanup(
      savePerson({ ...PERSON, photoUri: null }),
    ),
    'deleting a person': addPhotoCleanup(deletePerson(PERSON.id)),

    'adding an object': saveObjectPlace(omitId(OBJECT_PLACE)),
    'editing an object': saveObjectPlace({ ...OBJECT_PLACE, location: 'Desk' }),
    'deleting an object': deleteObjectPlace(OBJECT_PLACE.id),

    'adding a medication': saveMedication(omitId(MEDICATION)),
    'editing the time of a ticked dose': saveMedication({
      ...MEDICATION,
      times: ['09:00', '18:00'],
    }),
    'deleting a medication': deleteMedication(MEDICATION.id),

    'adding an appointment': saveAppointment(omitId(APPOINTMENT)),
    'editing an appointment': saveAppointment({ ...APPOINTMENT, title: 'Lab' }),
    'deleting an appointment': deleteAppointment(APPOINTMENT.id),

    'adding a note': saveNote(omitId(NOTE)),
    'editing a note': saveNote({ ...NOTE, body: 'Tuesday night' }),
    'deleting a note': deleteNote(NOTE.id),

    'adding a contact': saveContact(omitId(FIRST_CONTACT)),
    'editing a contact': saveContact({ ...FIRST_CONTACT, phone: '911' }),
    'deleting a contact': deleteContact(FIRST_CONTACT.id),
    'reordering contacts': reorderContacts([
      SECOND_CONTACT.id,
      FIRST_CONTACT.id,
    ]),

    'adding a routine item': saveRoutineItem(omitId(TICKED_ITEM)),
    'adding a suggestion': addRoutineSuggestion({
      label: 'Nap',
      category: 'rest',
    }),
    'editing a routine item': saveRoutineItem({ ...TICKED_ITEM, label: 'Row' }),
    'removing a routine item': removeRoutineItem(TICKED_ITEM.id),
    'reordering the routine': reorderRoutine([
      UNTICKED_ITEM.id,
      TICKED_ITEM.id,
    ]),

    'ticking an item': setRoutineTick({ itemId: UNTICKED_ITEM.id }, true),
    'unticking an item': setRoutineTick({ itemId: TICKED_ITEM.id }, false),
    'ticking a dose': setDoseTick(UNTICKED_DOSE, true),
    'ticking a ticked dose': setDoseTick(TICKED_DOSE, true),
    'unticking a dose': setDoseTick(TICKED_DOSE, false),

    'recording a game that raises the level': completeGame('memoryMatch'),
    'recording a game with recall outcomes': completeGame('facesAndNames', [
      { id: PERSON.id, wasMissed: false },
    ]),
    'starting a session': startSession(7),
  }),

  ...createCases(
    {
      'recording a game of a session': completeGame('colorSequence'),
      'skipping a game': skipGame(),
      'ending a session': endSession(),
    },
    { prepareContext: prepareSession },
  ),

  ...createCases(
    {
      'changing a setting': updateSettings({ highContrast: true }),
      'enabling the reminder': changeReminder({ reminderEnabled: true }),
    },
    { atomicKeys: SETTINGS_KEYS },
  ),

  ...createCases(
    {
      'changing the reminder time': changeReminder({ reminderTime: '11:15' }),
      'disabling the reminder': changeReminder({ reminderEnabled: false }),
    },
    { atomicKeys: SETTINGS_KEYS, prepareContext: prepareReminder },
  ),

  ...createCases(
    {
      'restoring a backup': restoreBackup(
        parseBackup(JSON.stringify(backupContent)).backup,
      ),
      'deleting all data': deleteAllData(),
    },
    { prepareContext: prepareReminder },
  ),

  {
    name: 'applying the latest migration at startup',
    thunk: startApp(),
    atomicKeys: ['schema', 'version'],
    device: { databaseBytes: undefined },
    prepareContext: preparePreviousSchema,
    readState: readSchema,
  },
];
