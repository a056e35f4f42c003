import { BACKUP_TILE, PROBLEM_TILE, SUCCESS_TILE } from './noticeTiles';

const RESTORED_NOTICE = {
  ...SUCCESS_TILE,
  headline: 'Your backup is restored.',
  detail: 'Everything in it is now on this phone.',
  buttonLabel: 'Go to Today',
  isBackHidden: true,
};

/** What `NoticeScreen` shows once the user has confirmed a restore. */
export const RESTORE_NOTICES = {
  restoring: {
    ...BACKUP_TILE,
    headline: 'Restoring your backup.',
    detail: 'Please keep Memory Porch open.',
    buttonLabel: 'Please wait',
    isBusy: true,
    isBackHidden: true,
  },
  restored: RESTORED_NOTICE,
  restoredWithoutReminder: {
    ...RESTORED_NOTICE,
    detail: 'The daily reminder is off. You can turn it on again in Settings.',
  },
  failed: {
    ...PROBLEM_TILE,
    headline: "Couldn't restore the backup.",
    detail: 'Check that your phone has free space. Nothing has been changed.',
    buttonLabel: 'Try again',
  },
  settingsFailed: {
    ...PROBLEM_TILE,
    headline: 'Everything is restored except your settings.',
    detail:
      "Settings such as text size couldn't be saved. Check that your phone has free space.",
    buttonLabel: 'Try again',
  },
};
