// English word lists for queries, in the folded form of `foldText`.
import { splitIntoWords } from '../../utils/text';

/** The words of a question that say nothing about the record. */
export const STOP_WORDS = splitIntoWords(`
  who whos whose whom what whats where wheres when whens which why how hows
  i im ive me my mine we our you your he hes him his she shes her it its they
  their them this that thats these those there here a an the some any all
  am is are was were be been do does did dont didnt doing have has had
  can cant cannot could will would should shall must supposed
  about at by for from in into of off on out to up with and or if not again
  put keep kept leave left lost hide hid find found look looking show tell know
  remember forgot forget need want get got go goes going gone come comes coming
  see seeing take takes taking took use work turn say said like likes
  name named called time times day days date much many often next last now
  please oh list anything something
`);

const SYNONYM_GROUPS = [
  'medication medicine med pill tablet drug prescription',
  'appointment appt',
  'doctor dr physician',
  'dentist dental',
  'pharmacy pharmacist drugstore chemist',
  'hair haircut hairdresser barber salon',
  'glasses eyeglasses spectacles specs readers',
  'tv television telly',
  'remote clicker',
  'phone telephone cellphone mobile',
  'wifi internet',
  'purse handbag pocketbook',
  'wallet billfold',
  'trash garbage rubbish',
  'fridge refrigerator',
  'dentures teeth',
  'mother mom mum',
  'father dad',
  'neighbor neighbour',
  'allergies allergic',
  'birthday born birth',
  'evening night bedtime',
].map(splitIntoWords);

// The words on the left also find those on the right, but not the reverse.
const BROADER_WORDS = [
  ['child children kid', 'son daughter'],
  ['grandchild grandchildren grandkid', 'grandson granddaughter'],
  [
    'family relative',
    'wife husband son daughter grandson granddaughter brother sister niece nephew cousin',
  ],
  ['spouse', 'wife husband'],
  ['visit calendar schedule plan happening', 'appointment'],
  ['dose dosage', 'medication'],
  ['thing', 'object'],
  ['live', 'address'],
  ['old age', 'born'],
].map(pair => pair.map(splitIntoWords));

/** Pairs of `[queryWords, recordWords]`. Each query word finds each record word. */
export const RELATED_WORDS = [
  ...SYNONYM_GROUPS.map(words => [words, words]),
  ...BROADER_WORDS,
];

/** The table that a word of a question asks for. */
export const TABLES_BY_QUESTION_WORD = new Map([
  ['who', 'people'],
  ['whos', 'people'],
  ['where', 'objectPlaces'],
  ['wheres', 'objectPlaces'],
  ['take', 'medications'],
  ['call', 'emergencyContacts'],
]);
