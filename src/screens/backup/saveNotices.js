import { MAX_UNPACKED_GIGABYTES } from '../../constants/backup';
import { BACKUP_BAND, PROBLEM_BAND, SUCCESS_BAND } from './noticeBands';

const SAVED_NOTICE = {
  band: SUCCESS_BAND,
  headline: 'Your backup is saved.',
  paragraphs: [
    'Keep the file as it is. There is no need to open it.',
    'On a new phone, open Memory Porch and choose “Restore a backup.”',
  ],
  buttonLabel: 'Done',
};

/** What `NoticeScreen` shows for each status of `useBackupSave`. */
export const SAVE_NOTICES = {
  intro: {
    band: BACKUP_BAND,
    headline: 'A backup file holds your personal details.',
    paragraphs: [
      'It has everything you saved here, photos included.',
      'Keep it somewhere private that you can reach without this phone.',
    ],
    buttonLabel: 'Choose where to save',
  },
  saving: {
    band: BACKUP_BAND,
    headline: 'Preparing your backup.',
    paragraphs: ['Next, your phone will ask where to save it.'],
    buttonLabel: 'Please wait',
    isBusy: true,
  },
  saved: SAVED_NOTICE,
  savedWithoutPhotos: {
    ...SAVED_NOTICE,
    headline: 'Your backup is saved, without photos.',
  },
  tooLarge: {
    band: PROBLEM_BAND,
    headline: "Your photos don't fit in a backup.",
    paragraphs: [
      `A backup holds up to ${MAX_UNPACKED_GIGABYTES}\u00A0GB.`,
      'You can still save everything else. Your photos stay on this phone.',
    ],
    buttonLabel: 'Save without photos',
  },
  failed: {
    band: PROBLEM_BAND,
    headline: "Couldn't save the backup.",
    paragraphs: [
      'Check that your phone has free space, or choose another place.',
      'Everything is still here.',
    ],
    buttonLabel: 'Try again',
  },
};
