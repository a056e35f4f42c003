import { formatCount } from '../../utils/text';

const NOUNS_BY_KIND = {
  people: ['person', 'people'],
  photos: ['photo'],
  objects: ['object'],
  medications: ['medication'],
  appointments: ['appointment'],
  notes: ['note'],
  contacts: ['emergency contact'],
  routineItems: ['routine item'],
  gameResults: ['game result'],
};

/**
 * Returns `{ kind, text }`, with a text such as "12 people", for each kind of
 * record that the user can see. `records` are those of a backup or the database.
 */
export const summarizeRecords = records =>
  Object.entries({
    people: records.people,
    photos: records.people.filter(person => person.photo ?? person.photoUri),
    objects: records.objectPlaces,
    medications: records.medications,
    appointments: records.appointments,
    notes: records.notes,
    contacts: records.emergencyContacts,
    routineItems: records.routineItems.filter(item => item.active),
    gameResults: records.gameResults.filter(result => !result.skipped),
  })
    .filter(([, items]) => items.length > 0)
    .map(([kind, items]) => ({
      kind,
      text: formatCount(items.length, ...NOUNS_BY_KIND[kind]),
    }));
