import { MAX_BACKUP_MEGABYTES } from '../../constants/backup';
import { BACKUP_TILE, PROBLEM_TILE, SUCCESS_TILE } from './noticeTiles';

const SAVED_NOTICE = {
  ...SUCCESS_TILE,
  headline: 'Your backup is saved.',
  detail:
    'To use it on a new phone, open Memory Porch there and choose “Restore a backup.”',
  buttonLabel: 'Done',
};

/** What `NoticeScreen` shows for each status of `SaveBackup`. */
export const SAVE_NOTICES = {
  intro: {
    ...BACKUP_TILE,
    headline: 'A backup file holds your personal details.',
    detail:
      'It has everything you saved here, including medications and photos. Keep it somewhere private that a new phone can reach.',
    buttonLabel: 'Choose where to save',
  },
  saving: {
    ...BACKUP_TILE,
    headline: 'Preparing your backup.',
    detail: 'Your phone will ask where to save it.',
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
    ...PROBLEM_TILE,
    headline: "Your photos don't fit in a backup.",
    detail: `A backup holds up to ${MAX_BACKUP_MEGABYTES}\u00A0MB. You can still save everything else. Your photos stay on this phone.`,
    buttonLabel: 'Save without photos',
  },
  recordsTooLarge: {
    ...PROBLEM_TILE,
    headline: 'There is too much for one backup.',
    detail: `Even without photos, it is over ${MAX_BACKUP_MEGABYTES}\u00A0MB. Delete long notes or appointments you no longer need, then try again.`,
    buttonLabel: 'Back to Settings',
  },
  failed: {
    ...PROBLEM_TILE,
    headline: "Couldn't save the backup.",
    detail:
      'Everything is still on this phone. Check that it has free space, or choose another place.',
    buttonLabel: 'Try again',
  },
};
