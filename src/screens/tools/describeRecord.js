import Cake from 'fluentui-emoji/icons/flat/birthday-cake.svg';
import Pushpin from 'fluentui-emoji/icons/flat/round-pushpin.svg';
import Calendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import Telephone from 'fluentui-emoji/icons/flat/telephone.svg';
import { ROUTINE_CATEGORY_STYLES } from '../../constants/routineCategories';
import {
  formatAppointmentTime,
  isPastAppointment,
} from '../../domain/appointments';
import { formatMedicationTitle } from '../../domain/medications';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { RECORD_TYPES } from '../../domain/records';
import { formatSchedule, isFinishedMedication } from '../../domain/schedule';
import { formatFullDate, getDatePart } from '../../utils/dates';
import { formatAnnualDate } from '../../utils/monthDays';

const describeAppointment = (appointment, currentDateTime) => {
  const { startsAt, place, notes } = appointment;
  const currentDate = getDatePart(currentDateTime);
  const timeText = formatAppointmentTime(startsAt, currentDate);
  const dateText = formatFullDate(getDatePart(startsAt), currentDate);
  return {
    status: isPastAppointment(appointment, currentDateTime) ? 'Past' : '',
    summary: timeText,
    facts: [
      {
        label: 'Date',
        // Within a week, `timeText` names only the weekday.
        value: timeText.includes(dateText) ? '' : dateText,
        picture: Calendar,
      },
      {
        label: 'Place',
        value: place,
        picture: Pushpin,
        searchResultText: place,
      },
    ],
    body: notes,
  };
};

const DESCRIBERS = {
  people: ({ relationship, birthday, notes }) => ({
    summary: relationship,
    facts: [
      birthday && {
        label: 'Birthday',
        value: formatAnnualDate(birthday),
        picture: Cake,
        searchResultText: `Birthday: ${formatAnnualDate(birthday)}`,
      },
    ],
    body: notes,
  }),
  objectPlaces: objectPlace => ({ summary: objectPlace.location }),
  medications: (medication, currentDateTime) => ({
    title: formatMedicationTitle(medication),
    status: isFinishedMedication(medication, currentDateTime) ? 'Finished' : '',
    summary: formatSchedule(medication, getDatePart(currentDateTime)),
    body: medication.notes,
  }),
  appointments: describeAppointment,
  notes: ({ body }) => ({ body }),
  emergencyContacts: ({ relationship, phone }) => ({
    summary: relationship,
    facts: [
      {
        label: 'Phone number',
        value: formatPhoneNumber(phone),
        picture: Telephone,
        searchResultText: formatPhoneNumber(phone),
      },
    ],
  }),
  emergencyCards: () => ({ title: 'Emergency card' }),
  routineItems: ({ category }) => ({
    summary: 'In your daily routine',
    facts: [
      {
        label: 'Category',
        value: ROUTINE_CATEGORY_STYLES[category].label,
        picture: ROUTINE_CATEGORY_STYLES[category].picture,
      },
    ],
  }),
};

/**
 * Returns what the record view and a search result show of `record`:
 * - `title`, and the `summary` that answers who, where or when.
 * - `status`, which marks a past appointment or a finished medication.
 * - `facts`, each `{ label, value, picture }` with an optional `searchResultText`.
 * - `body`, the user's free text.
 * A text that does not apply is ''.
 */
export const describeRecord = (table, record, currentDateTime) => {
  const { facts = [], ...texts } = DESCRIBERS[table](record, currentDateTime);
  return {
    title: record[RECORD_TYPES[table].nameField],
    summary: '',
    status: '',
    body: '',
    ...texts,
    facts: facts.filter(fact => fact?.value),
  };
};
