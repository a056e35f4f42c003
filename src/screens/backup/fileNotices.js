import {
  BACKUP_FILE_PREFIX,
  MAX_UNPACKED_GIGABYTES,
} from '../../constants/backup';
import { NOUNS_BY_PART } from '../../domain/backup/recordCounts';
import { BACKUP_BAND, PROBLEM_BAND } from './noticeBands';

const FILE_NAME_HINT = `Look for a name that starts with “${BACKUP_FILE_PREFIX}.”`;

const createProblemNotice = (headline, explanation) => ({
  band: PROBLEM_BAND,
  headline,
  paragraphs: [explanation, 'Nothing has been changed.'],
  buttonLabel: 'Choose another file',
});

const NOTICES = {
  intro: {
    band: BACKUP_BAND,
    headline: 'Choose your backup file.',
    paragraphs: [
      FILE_NAME_HINT,
      'You will see what it holds before anything changes.',
    ],
    buttonLabel: 'Choose a file',
  },
  checking: {
    band: BACKUP_BAND,
    headline: 'Checking the file.',
    paragraphs: ['Nothing changes until you say so.'],
    buttonLabel: 'Please wait',
    isBusy: true,
  },
  wrongFormat: createProblemNotice(
    "This file isn't a Memory Porch backup.",
    FILE_NAME_HINT,
  ),
  empty: createProblemNotice(
    'This file is empty.',
    'It may not have finished saving or downloading.',
  ),
  archiveEntry: createProblemNotice(
    'This is only one piece of a backup.',
    'Choose the ZIP file next to the backup folder. If there is none, press and hold that folder in your Files app and choose “Compress.”',
  ),
  nested: createProblemNotice(
    'The backup is inside this file.',
    'Open this file in your Files app first. Then choose the backup that comes out.',
  ),
  encrypted: createProblemNotice(
    'This file is locked with a password.',
    'Please choose the original backup, which has none.',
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
    `A backup never holds more than ${MAX_UNPACKED_GIGABYTES}\u00A0GB.`,
  ),
  failed: {
    ...createProblemNotice(
      "Couldn't open the file.",
      'Check that your phone has free space. If the file is stored online, download it first.',
    ),
    buttonLabel: 'Try again',
  },
};

const describePart = part =>
  part in NOUNS_BY_PART
    ? `The part with your ${NOUNS_BY_PART[part].plural}`
    : 'Some of it';

/** Returns what `NoticeScreen` shows for a `file` of `useBackupFile`. */
export const getFileNotice = ({ status, damagedPart }) =>
  status === 'damaged'
    ? createProblemNotice(
        'This backup is damaged.',
        `${describePart(damagedPart)} couldn't be read. Try another copy, or an earlier backup.`,
      )
    : NOTICES[status];
