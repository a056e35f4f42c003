import { MONTH_NAMES } from '../../utils/monthDays';
import { splitIntoWords } from '../../utils/text';
import { convertTo24Hour } from '../../utils/times';
import { createTimeKeyword } from './keywords';
import { createSearchText } from './searchText';
import { createTerm } from './terms';

const MONTHS = MONTH_NAMES.map(monthName => monthName.toLowerCase());
const MONTH_SOURCE = [
  ...MONTHS,
  'sept',
  ...MONTHS.map(month => month.slice(0, 3)),
].join('|');

const PHONE_NUMBER = /\+?\d(?:[\s().-]*\d){6,}/g;
// As in "1-15-2027", which has enough digits for a phone number.
const PUNCTUATED_DATE = /\b(0?[1-9]|1[0-2])[-.](\d\d?)[-.](?:19|20)\d\d\b/g;
const NUMERIC_DATE = /\b(0?[1-9]|1[0-2])\/(\d\d?)\b(?:\/\d+)?/g;
const CLOCK_TIME =
  /\b(\d\d?)(?=:\d\d| ?[ap]\.?m\b)(?::(\d\d))?(?: ?([ap])\.?m\b)?/gi;
const MONTH_THEN_DAY = new RegExp(
  ` (${MONTH_SOURCE}) (?:the )?(\\d\\d?)(?= )`,
  'g',
);
const DAY_THEN_MONTH = new RegExp(
  ` (\\d\\d?) (?:of )?(${MONTH_SOURCE})(?= )`,
  'g',
);
const RELATIVE_PERIOD = / ((?:this|next|last) (?:week|month))(?= )/g;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/gi;
// As in "wi-fi" and "B-12", whose first part means nothing alone.
const HYPHEN_AFTER_SHORT_PART = /\b([a-z]{1,2})-(?=[a-z\d])/gi;

const PHRASE_REPLACEMENTS = [
  [/ (?:coming up|upcoming|whats next|what is next)(?= )/, ' appointment'],
  [/ who am i $/, ' my name '],
  [/ may i(?= )/, ' can i'],
  [/ tonight(?= )/, ' today evening'],
  [/ this (morning|afternoon|evening)(?= )/, ' today $1'],
];

/** The saved number can lack the country code or the leading 0 of the query. */
const createPhoneTerm = phoneNumber => {
  const digits = phoneNumber.replace(/\D/g, '');
  const nationalNumbers = phoneNumber.startsWith('+')
    ? [1, 2, 3].map(codeLength => digits.slice(codeLength))
    : [digits.replace(/^(?:0|1(?=\d{10}$))/, '')];
  return createTerm({
    text: digits,
    variants: nationalNumbers.flatMap(number => [number, `0${number}`]),
  });
};

const createDateTerm = (typedText, monthPrefix, dayText) => {
  const month = MONTHS.find(name => name.startsWith(monthPrefix));
  const day = Number(dayText);
  return createTerm({
    text: `${month} ${day}`,
    variants: [
      createSearchText(typedText),
      `${month.slice(0, 3)} ${day}`,
      `${day} ${month}`,
    ],
    isWholeOnly: true,
  });
};

/** Without AM or PM, a time on the 12-hour clock means both. */
const createTimeTerm = (
  typedText,
  hourText,
  minuteText = '00',
  meridiemLetter,
) => {
  const hour = Number(hourText);
  const unstatedMeridiems = hour > 12 ? ['PM'] : ['AM', 'PM'];
  const meridiems = meridiemLetter
    ? [`${meridiemLetter.toUpperCase()}M`]
    : unstatedMeridiems;
  return createTerm({
    text: createSearchText(typedText).trim(),
    variants: meridiems.map(meridiem =>
      createTimeKeyword(
        convertTo24Hour({ hour, minute: Number(minuteText), meridiem }),
      ),
    ),
    isWholeOnly: true,
  });
};

/** Splits `query` into the terms that span several words, and the other words. */
export const extractPhrases = query => {
  const phraseTerms = [];
  const addTerm = term => {
    phraseTerms.push(term);
    return ' ';
  };
  const searchText = createSearchText(
    query
      .replace(PUNCTUATED_DATE, '$1/$2')
      .replace(PHONE_NUMBER, text => addTerm(createPhoneTerm(text)))
      .replace(NUMERIC_DATE, (text, month, day) =>
        addTerm(createDateTerm(text, MONTHS[month - 1], day)),
      )
      .replace(CLOCK_TIME, (text, hour, minute, meridiemLetter) =>
        addTerm(createTimeTerm(text, hour, minute, meridiemLetter)),
      )
      .replace(ORDINAL_SUFFIX, '$1')
      .replace(HYPHEN_AFTER_SHORT_PART, '$1'),
  );
  const remainingText = PHRASE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    searchText,
  )
    .replace(MONTH_THEN_DAY, (text, month, day) =>
      addTerm(createDateTerm(text, month, day)),
    )
    .replace(DAY_THEN_MONTH, (text, day, month) =>
      addTerm(createDateTerm(text, month, day)),
    )
    .replace(RELATIVE_PERIOD, (_, text) =>
      addTerm(createTerm({ text, isWholeOnly: true })),
    );
  return { phraseTerms, words: splitIntoWords(remainingText) };
};
