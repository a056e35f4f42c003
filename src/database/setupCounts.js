import { selectRow } from './rows';

/** Resolves the record count of each table of the setup. A blank card does not count. */
export const countSetupRecords = transaction =>
  selectRow(
    transaction,
    `SELECT
       (SELECT count(*) FROM emergencyContacts) AS emergencyContacts,
       (SELECT count(*) FROM emergencyCards
        WHERE birthDate IS NOT NULL
          OR name || address || allergies || conditions || doctor <> ''
       ) AS emergencyCards,
       (SELECT count(*) FROM people) AS people,
       (SELECT count(*) FROM objectPlaces) AS objectPlaces`,
  );
