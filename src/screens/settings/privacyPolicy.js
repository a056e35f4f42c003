import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

/** The store listings link to a copy of this text, so change both together. */
export const PRIVACY_POLICY = [
  {
    title: 'Nothing is collected',
    text: "Memory Porch has no account, no ads and no tracking. It never uses the internet, so we can't see anything you save.",
    icon: faEyeSlash,
    accent: 'primary',
  },
  {
    title: 'It stays on this phone',
    text: "What you save, including health details, photos and scores, is kept only here. It is left out of your phone's own backups. Anyone who can unlock your phone can read it.",
    icon: faLock,
    accent: 'blue',
  },
  {
    title: 'Only you share it',
    text: 'Information leaves only when you save a backup, or share a summary or your emergency card. Those files have no password, so give them only to people you trust.',
    icon: faArrowUpFromBracket,
    accent: 'violet',
  },
  {
    title: 'Photos and calls',
    text: "The app sees only the photos you take or choose for it. A Call button hands that one number to your phone. The app never reads your phone's contacts or location.",
    icon: faCamera,
    accent: 'teal',
  },
  {
    title: 'You can delete it',
    text: '“Delete all data” in Settings removes everything, and so does removing the app. Files you saved or shared stay where you put them.',
    icon: faTrashCan,
    accent: 'rose',
  },
];
