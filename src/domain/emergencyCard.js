import { NOT_ENTERED_LABEL } from '../constants/text';
import { joinLabelParts } from '../utils/text';
import { formatBirthDateWithAge } from './birthDate';
import { formatMedicationTitle } from './medications';
import { formatPhoneNumber } from './phoneNumber';
import { formatSchedule } from './schedule';

const MISSING_ENTRIES = [{ text: NOT_ENTERED_LABEL }];

const createTextEntries = text => (text ? [{ text }] : []);

const fillMissingEntries = entries =>
  entries.length > 0 ? entries : MISSING_ENTRIES;

/**
 * Returns the texts that the screen and the PDF show. `card` is `null` until one
 * is saved. A section is `{ key, title, entries }`, and an entry `{ text, detail }`.
 */
export const createCardContent = ({
  card,
  medications,
  contacts,
  currentDate,
}) => ({
  name: card?.name || 'Name not entered',
  birthText: card?.birthDate
    ? `Born ${formatBirthDateWithAge(card.birthDate, currentDate)}`
    : null,
  sections: [
    {
      key: 'allergies',
      title: 'Allergies',
      entries: fillMissingEntries(createTextEntries(card?.allergies)),
    },
    {
      key: 'conditions',
      title: 'Conditions',
      entries: createTextEntries(card?.conditions),
    },
    {
      key: 'medications',
      title: 'Medications',
      entries: fillMissingEntries(
        medications.map(medication => ({
          text: formatMedicationTitle(medication),
          detail: formatSchedule(medication, currentDate),
        })),
      ),
    },
    {
      key: 'contacts',
      title: 'Emergency contacts',
      entries: contacts.map(({ name, relationship, phone }) => ({
        text: joinLabelParts(name, relationship),
        detail: formatPhoneNumber(phone),
      })),
    },
    {
      key: 'doctor',
      title: 'Doctor',
      entries: createTextEntries(card?.doctor),
    },
    {
      key: 'address',
      title: 'Home address',
      entries: createTextEntries(card?.address),
    },
  ].filter(section => section.entries.length > 0),
});
