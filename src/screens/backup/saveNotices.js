import { MAX_BACKUP_MEGABYTES } from '../../constants/backup';
import { BACKUP_TILE, PROBLEM_TILE, SUCCESS_TILE } from './noticeTiles';

const SAVED_NOTICE = {
  tile: SUCCESS_TILE,
  headline: 'Your backup is saved.',
  paragraphs: [
    'To use it on a new phone, open Memory Porch there and choose “Restore a backup.”',
  ],
  buttonLabel: 'Done',
};

/** What `NoticeScreen` shows for each status of `SaveBackup`. */
export const SAVE_NOTICES = {
  intro: {
    tile: BACKUP_TILE,
    headline: 'A backup file holds your personal details.',
    paragraphs: [
      'It has everything you saved here, photos included.',
      'Keep it somewhere private that you can reach without this phone.',
    ],
    buttonLabel: 'Choose where to save',
  },
  saving: {
    tile: BACKUP_TILE,
    headline: 'Preparing your backup.',
    paragraphs: ['Next, your phone will ask where to save it.'],
    buttonLabel: 'Please wait',
    isBusy: true,
    isBackHidden: true,
  },
  saved: SAVED_NOTICE,
  savedWithoutPhotos: {
    ...SAVED_NOTICE,
    headline: 'Your backup is saved, without photos.',
  },
  photosTooLarge: {
    tile: PROBLEM_TILE,
    headline: "Your photos don't fit in a backup.",
    paragraphs: [
      `A backup holds up to ${MAX_BACKUP_MEGABYTES}\u00A0MB.`,
      'You can still save everything else. Your photos stay on this phone.',
    ],
    buttonLabel: 'Save without photos',
  },
  recordsTooLarge: {
    tile: PROBLEM_TILE,
    headline: 'There is too much for one backup.',
    paragraphs: [
      `Even without photos, it is over ${MAX_BACKUP_MEGABYTES}\u00A0MB.`,
      'Delete long notes you no longer need, then try again.',
    ],
    buttonLabel: 'Back to Settings',
  },
  failed: {
    tile: PROBLEM_TILE,
    headline: "Couldn't save the backup.",
    paragraphs: [
      'Check that your phone has free space, or choose another place.',
      'Everything is still here.',
    ],
    buttonLabel: 'Try again',
  },
};
