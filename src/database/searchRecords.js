import { selectRows } from './rows';

/**
 * Resolves every record of the memory tools in one shape, with the shortest
 * kinds of answer first.
 */
export const listSearchRecords = transaction =>
  selectRows(
    transaction,
    `SELECT 'object' AS type, id, item AS title, location AS detail,
            '' AS notes, NULL AS photoUri, NULL AS startsAt, '[]' AS times
       FROM objectPlaces
     UNION ALL
     SELECT 'person', id, name, relationship, notes, photoUri, NULL, '[]'
       FROM people
     UNION ALL
     SELECT 'contact', id, name, phone, relationship, NULL, NULL, '[]'
       FROM emergencyContacts
     UNION ALL
     SELECT 'medication', id, name, dose, notes, NULL, NULL, times
       FROM medications
     UNION ALL
     SELECT 'routineItem', id, label, '', '', NULL, NULL, '[]'
       FROM routineItems WHERE active
     UNION ALL
     SELECT 'note', id, title, '', body, NULL, NULL, '[]'
       FROM notes
     UNION ALL
     SELECT 'appointment', id, title, place, notes, NULL, startsAt, '[]'
       FROM (SELECT * FROM appointments ORDER BY startsAt DESC)`,
  );
