// The fields that a user edits, per record type. Editors and restore share them.
import { ROUTINE_CATEGORIES } from '../constants/routine';
import { getDatePart, getTimePart, isLocalDate } from '../utils/dates';
import { isLocalTime } from '../utils/times';
import { createBooleanRule, createRule, createTextRule } from './fieldRules';
import { parsePhoneNumber } from './phoneNumber';

const nameRule = createTextRule(60, 'Please enter a name.');
const relationshipRule = createTextRule(40);
const titleRule = createTextRule(80, 'Please enter a title.');
const longTextRule = createTextRule(5000);

const isLocalDateTime = value =>
  typeof value === 'string' &&
  value[10] === 'T' &&
  isLocalDate(getDatePart(value)) &&
  isLocalTime(getTimePart(value));

const parseDoseTimes = (input, { showOnToday }) => {
  const times = input ?? [];
  if (!Array.isArray(times) || !times.every(isLocalTime)) {
    return { error: 'Please choose a valid time.' };
  }
  if (showOnToday && times.length === 0) {
    return { error: 'Please add a time, so that it can show on Today.' };
  }
  return { value: [...new Set(times)].sort() };
};

export const PERSON_RULES = {
  name: nameRule,
  relationship: relationshipRule,
  notes: createTextRule(1000),
  useInGames: createBooleanRule(true),
};

export const OBJECT_PLACE_RULES = {
  item: createTextRule(40, 'Please enter the item.'),
  location: createTextRule(80, 'Please enter where you keep it.'),
};

export const MEDICATION_RULES = {
  name: nameRule,
  dose: createTextRule(40),
  times: parseDoseTimes,
  notes: longTextRule,
  showOnToday: createBooleanRule(false),
};

export const APPOINTMENT_RULES = {
  title: titleRule,
  startsAt: createRule(isLocalDateTime, 'Please choose a day and a time.'),
  place: createTextRule(120),
  notes: longTextRule,
};

export const NOTE_RULES = {
  title: titleRule,
  body: longTextRule,
};

export const EMERGENCY_CONTACT_RULES = {
  name: nameRule,
  relationship: relationshipRule,
  phone: input => parsePhoneNumber(typeof input === 'string' ? input : ''),
};

export const ROUTINE_ITEM_RULES = {
  label: createTextRule(60, 'Please enter what you would like to do.'),
  category: createRule(
    value => ROUTINE_CATEGORIES.includes(value),
    'Please choose a category.',
  ),
};
