import {
  DEFAULT_SETTINGS,
  SESSION_LENGTHS_MIN,
  TEXT_SCALES,
} from '../constants/settings';
import { isLocalDate } from '../utils/dates';
import { isLocalTime } from '../utils/times';
import { TIMESTAMP_FIELD } from './records/fields';

const isBoolean = value => typeof value === 'boolean';

const VALIDATORS = {
  defaultLengthMin: value => SESSION_LENGTHS_MIN.includes(value),
  reminderEnabled: isBoolean,
  reminderTime: isLocalTime,
  reminderPermissionDenied: isBoolean,
  textScale: value => Object.values(TEXT_SCALES).includes(value),
  highContrast: isBoolean,
  gentlePace: isBoolean,
  simplified: isBoolean,
  voiceGuidance: isBoolean,
  onboarded: isBoolean,
  lastBackupDate: isLocalDate,
  restoredAt: TIMESTAMP_FIELD.isStorable,
  setupHidden: isBoolean,
};

/** Returns complete settings: each missing or invalid value takes its default. */
export const normalizeSettings = values =>
  Object.fromEntries(
    Object.entries(VALIDATORS).map(([key, isValid]) => [
      key,
      isValid(values?.[key]) ? values[key] : DEFAULT_SETTINGS[key],
    ]),
  );
