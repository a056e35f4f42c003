import { BACKUP_TILE, PROBLEM_TILE, SUCCESS_TILE } from './noticeTiles';

const RESTORED_NOTICE = {
  tile: SUCCESS_TILE,
  headline: 'Your backup is restored.',
  paragraphs: ['Everything in it is now on this phone.'],
  buttonLabel: 'Go to Today',
  isBackHidden: true,
};

/** What `NoticeScreen` shows once the user has confirmed a restore. */
export const RESTORE_NOTICES = {
  restoring: {
    tile: BACKUP_TILE,
    headline: 'Restoring your backup.',
    paragraphs: ['Please keep Memory Porch open.'],
    buttonLabel: 'Please wait',
    isBusy: true,
    isBackHidden: true,
  },
  restored: RESTORED_NOTICE,
  restoredWithoutReminder: {
    ...RESTORED_NOTICE,
    paragraphs: [
      'The daily reminder is off. You can turn it on again in Settings.',
    ],
  },
  failed: {
    tile: PROBLEM_TILE,
    headline: "Couldn't restore the backup.",
    paragraphs: [
      'Your phone may be out of space.',
      'Nothing has been changed.',
    ],
    buttonLabel: 'Try again',
  },
  settingsFailed: {
    tile: PROBLEM_TILE,
    headline: 'Everything is restored except your settings.',
    paragraphs: [
      "Settings such as text size couldn't be saved.",
      'Your phone may be out of space.',
    ],
    buttonLabel: 'Try again',
  },
};
