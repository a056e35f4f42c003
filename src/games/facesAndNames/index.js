import OldWoman from 'fluentui-emoji/icons/flat/old-woman-medium-light.svg';
import Cover from '../../../assets/images/games/faces-and-names.svg';
import { MIN_RECORD_COUNT } from '../../constants/games';
import { ROUTES } from '../../constants/routes';
import { getInitials } from '../../domain/initials';
import { joinLabelParts } from '../../utils/text';
import { createRecallGame } from '../recall/createRecallGame';
import FacesAndNamesMiniature from './FacesAndNamesMiniature';
import PersonCue from './PersonCue';
import { PERSON_SUBJECT } from './subject';

export default createRecallGame({
  name: 'Faces & Names',
  color: '#7E1F42',
  Cover,
  picture: OldWoman,
  accent: 'violet',
  instructions: [
    'See a photo or initials.',
    "Tap that person's name.",
    'Not sure? Tap Show me.',
  ],
  unlock: {
    label: `Add ${MIN_RECORD_COUNT} people to unlock`,
    route: ROUTES.PEOPLE,
  },
  Miniature: FacesAndNamesMiniature,
  Cue: PersonCue,
  subject: PERSON_SUBJECT,
  createQuestionPrompt: ({ name, relationship }) => ({
    title: 'Who is this?',
    detail: 'Tap their name.',
    announcement: joinLabelParts(
      `Initials ${[...getInitials(name)].join(' ')}`,
      relationship,
    ),
  }),
});
