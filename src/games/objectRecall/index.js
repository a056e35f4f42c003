import Key from 'fluentui-emoji/icons/flat/key.svg';
import Cover from '../../../assets/images/games/object-recall.svg';
import { MIN_RECORD_COUNT } from '../../constants/games';
import { ROUTES } from '../../constants/routes';
import { createRecallGame } from '../recall/createRecallGame';
import ObjectCue from './ObjectCue';
import ObjectRecallMiniature from './ObjectRecallMiniature';
import { OBJECT_SUBJECT } from './subject';

export default createRecallGame({
  name: 'Object Recall',
  color: '#34465A',
  Cover,
  picture: Key,
  accent: 'teal',
  instructions: [
    'See one of your things.',
    'Tap where you usually keep it.',
    'Not sure? Tap Show me.',
  ],
  unlock: {
    label: `Add ${MIN_RECORD_COUNT} objects to unlock`,
    route: ROUTES.OBJECTS,
  },
  Miniature: ObjectRecallMiniature,
  Cue: ObjectCue,
  subject: OBJECT_SUBJECT,
  createQuestionPrompt: ({ item }) => ({
    title: 'Where is this kept?',
    detail: 'Tap its usual place.',
    announcement: item,
  }),
});
