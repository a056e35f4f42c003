import {
  BACKUP_FILE_PREFIX,
  MAX_BACKUP_MEGABYTES,
} from '../../constants/backup';
import { BACKUP_TILE, PROBLEM_TILE } from './noticeTiles';

const FILE_NAME_HINT = `Look for a name that starts with “${BACKUP_FILE_PREFIX}.”`;

const LABELS_BY_TABLE = {
  people: 'people',
  objectPlaces: 'objects',
  medications: 'medications',
  doseTicks: 'medication history',
  appointments: 'appointments',
  notes: 'notes',
  emergencyContacts: 'emergency contacts',
  routineItems: 'daily routine',
  routineTicks: 'routine history',
  gameLevels: 'game history',
  sessions: 'game history',
  gameResults: 'game history',
};

const createProblemNotice = (headline, explanation) => ({
  ...PROBLEM_TILE,
  headline,
  detail: `${explanation} Nothing has been changed.`,
  buttonLabel: 'Choose another file',
});

const NOTICES = {
  intro: {
    ...BACKUP_TILE,
    headline: 'Choose your backup file.',
    detail: `${FILE_NAME_HINT} You will see what it holds before anything changes.`,
    buttonLabel: 'Choose a file',
  },
  checking: {
    ...BACKUP_TILE,
    headline: 'Checking the file.',
    detail: 'This can take a moment.',
    buttonLabel: 'Please wait',
    isBusy: true,
  },
  wrongFormat: createProblemNotice(
    "This file isn't a Memory Porch backup.",
    FILE_NAME_HINT,
  ),
  truncated: createProblemNotice(
    'Part of this file is missing.',
    'It may not have finished copying or downloading.',
  ),
  newerVersion: createProblemNotice(
    'This backup is from a newer Memory Porch.',
    'Please update the app, then try again.',
  ),
  tooLarge: createProblemNotice(
    'This file is too large.',
    `A backup is never over ${MAX_BACKUP_MEGABYTES}\u00A0MB.`,
  ),
  failed: {
    ...createProblemNotice(
      "Couldn't open the file.",
      'If it is stored online, download it to this phone first.',
    ),
    buttonLabel: 'Try again',
  },
};

/** Returns what `NoticeScreen` shows for a state of `ChooseFileStep`. */
export const getFileNotice = ({ status, damagedTable }) =>
  status === 'damaged'
    ? createProblemNotice(
        'This backup is damaged.',
        `Its ${LABELS_BY_TABLE[damagedTable] ?? 'contents'} couldn't be read.`,
      )
    : NOTICES[status];
