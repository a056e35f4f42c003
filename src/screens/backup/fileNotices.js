import {
  BACKUP_FILE_PREFIX,
  MAX_BACKUP_MEGABYTES,
} from '../../constants/backup';
import { BACKUP_TILE, PROBLEM_TILE } from './noticeTiles';

const FILE_NAME_HINT = `Look for a name that starts with “${BACKUP_FILE_PREFIX}.”`;

const LABELS_BY_TABLE = {
  people: 'list of people',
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
  tile: PROBLEM_TILE,
  headline,
  paragraphs: [explanation, 'Nothing has been changed.'],
  buttonLabel: 'Choose another file',
});

const NOTICES = {
  intro: {
    tile: BACKUP_TILE,
    headline: 'Choose your backup file.',
    paragraphs: [
      FILE_NAME_HINT,
      'You will see what it holds before anything changes.',
    ],
    buttonLabel: 'Choose a file',
  },
  checking: {
    tile: BACKUP_TILE,
    headline: 'Checking the file.',
    paragraphs: ['This can take a moment.'],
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
    'Please update the app first.',
  ),
  wrongEncoding: createProblemNotice(
    'Another program changed some letters in this file.',
    'Please choose the original backup.',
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

/** Returns what `NoticeScreen` shows for a `file` of `useBackupFile`. */
export const getFileNotice = ({ status, damagedTable }) =>
  status === 'damaged'
    ? createProblemNotice(
        'This backup is damaged.',
        `The ${LABELS_BY_TABLE[damagedTable] ?? 'information'} in it couldn't be read.`,
      )
    : NOTICES[status];
