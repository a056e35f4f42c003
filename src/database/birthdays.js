import { selectRows } from './rows';

/** Resolves the people whose birthday is one of `birthdays`, by name. */
export const listPeopleByBirthday = (transaction, birthdays) =>
  selectRows(
    transaction,
    `SELECT id, name, relationship, photoUri, birthday FROM people
     WHERE birthday IN (SELECT value FROM json_each(?))
     ORDER BY name COLLATE NOCASE`,
    [JSON.stringify(birthdays)],
  );
