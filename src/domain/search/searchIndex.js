import { NOT_ENTERED_LABEL } from '../../constants/text';
import { memoize } from '../../utils/memoize';
import { getMonthDay } from '../../utils/monthDays';
import { compareText } from '../../utils/text';
import { formatBirthDateWithAge } from '../birthDate';
import { RECORD_TYPES } from '../records';
import { createKeywordGetter } from './keywords';
import { createSearchText } from './searchText';

/** The searched tables, in the order of equally good matches. */
export const SEARCH_TABLES = [
  'appointments',
  'objectPlaces',
  'people',
  'emergencyContacts',
  'emergencyCards',
  'medications',
  'routineItems',
  'notes',
];

/** Returns the labeled fields of the emergency card, allergies first. */
export const listEmergencyCardLines = (card, currentDate) =>
  Object.entries({
    Allergies: card.allergies || NOT_ENTERED_LABEL,
    Conditions: card.conditions,
    Doctor: card.doctor,
    'Home address': card.address,
    Name: card.name,
    Born: card.birthDate && formatBirthDateWithAge(card.birthDate, currentDate),
  })
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`);

const getRecordTexts = (table, record, currentDate) => {
  const { nouns, nameField, getSearchTexts } = RECORD_TYPES[table];
  return table === 'emergencyCards'
    ? {
        name: nouns.singular,
        texts: listEmergencyCardLines(record, currentDate),
      }
    : { name: record[nameField], texts: getSearchTexts(record) };
};

/** Puts the next birthday first, and people without a birthday last. */
const sortByNextBirthday = (people, currentDate) => {
  const currentMonthDay = getMonthDay(currentDate);
  const peopleWithBirthdays = people
    .filter(person => person.birthday !== null)
    .sort((first, second) => compareText(first.birthday, second.birthday));
  return [
    ...peopleWithBirthdays.filter(person => person.birthday >= currentMonthDay),
    ...peopleWithBirthdays.filter(person => person.birthday < currentMonthDay),
    ...people.filter(person => person.birthday === null),
  ];
};

const listDistinctWords = (entries, prefix) => {
  const wordPattern = new RegExp(` ${prefix}[^ ]*`, 'g');
  const matches = entries
    .filter(entry => entry.joinedText.includes(prefix))
    .map(entry => entry.nameText + entry.bodyText + entry.keywordText)
    .join('')
    .match(wordPattern);
  return [...new Set(matches)].map(word => word.trim());
};

/**
 * Folds each record's text once, so that a keystroke only compares. Returns the
 * `entries`, and `listWords(prefix)`, which returns their distinct words that
 * start with the folded `prefix`.
 */
export const createSearchIndex = (recordsByTable, currentDate) => {
  const { appointments, people, emergencyCards } = recordsByTable;
  const orderedRecords = {
    ...recordsByTable,
    appointments: [...appointments].sort((first, second) =>
      compareText(first.startsAt, second.startsAt),
    ),
    people: sortByNextBirthday(people, currentDate),
    // "allergies" leads to the emergency card even before one is saved.
    emergencyCards: emergencyCards.length > 0 ? emergencyCards : [{}],
  };
  const getKeywords = createKeywordGetter(currentDate);

  const createEntry = (table, record) => {
    const { name, texts } = getRecordTexts(table, record, currentDate);
    const nameText = createSearchText(name);
    const bodyText = createSearchText(texts.join(' '));
    const keywordText = getKeywords(table, record);
    const joinedText = (nameText + bodyText + keywordText).replace(/ /g, '');
    return { table, record, nameText, bodyText, keywordText, joinedText };
  };

  const entries = SEARCH_TABLES.flatMap(table =>
    orderedRecords[table].map(record => createEntry(table, record)),
  );
  return {
    entries,
    listWords: memoize(prefix => listDistinctWords(entries, prefix)),
  };
};
