import { BACKUP_BAND, PROBLEM_BAND, SUCCESS_BAND } from './noticeBands';

const RESTORED_NOTICE = {
  band: SUCCESS_BAND,
  headline: 'Your backup is restored.',
  paragraphs: ['Everything in it is now on this phone.'],
  buttonLabel: 'Go to Today',
  isBackHidden: true,
};

/** What `NoticeScreen` shows once a valid backup is open. */
export const RESTORE_NOTICES = {
  savedFirst: {
    band: SUCCESS_BAND,
    headline: 'Your new backup is saved.',
    paragraphs: ['Nothing has been restored yet.'],
    buttonLabel: 'Continue',
  },
  savedFirstWithoutPhotos: {
    band: PROBLEM_BAND,
    headline: 'Your new backup is saved, without photos.',
    paragraphs: [
      'Restoring will remove the photos that are here now.',
      'Nothing has been restored yet.',
    ],
    buttonLabel: 'Continue',
  },
  restoring: {
    band: BACKUP_BAND,
    headline: 'Restoring your backup.',
    paragraphs: ['Please keep Memory Porch open.'],
    buttonLabel: 'Please wait',
    isBusy: true,
  },
  restored: RESTORED_NOTICE,
  restoredWithoutReminder: {
    ...RESTORED_NOTICE,
    paragraphs: [
      'The daily reminder is off. You can turn it on again in Settings.',
    ],
  },
  failed: {
    band: PROBLEM_BAND,
    headline: "Couldn't restore the backup.",
    paragraphs: [
      'Your phone may be out of space.',
      'Nothing has been changed.',
    ],
    buttonLabel: 'Try again',
  },
  settingsFailed: {
    band: PROBLEM_BAND,
    headline: 'Everything is restored except your settings.',
    paragraphs: [
      "Settings such as text size couldn't be saved.",
      'Your phone may be out of space.',
    ],
    buttonLabel: 'Try again',
  },
};
