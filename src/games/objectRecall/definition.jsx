import { createFeedbackPrompt } from '../recall/createFeedbackPrompt';
import RecallBoard from '../recall/RecallBoard';
import ObjectCue from './ObjectCue';
import rules from './rules';

export default {
  ...rules,
  Board: boardProps => <RecallBoard {...boardProps} Cue={ObjectCue} />,
  instructions: [
    'See where you keep your things.',
    'Then tap the place for each.',
    'Not sure? Tap “Show me.”',
  ],
  prompts: {
    study: ({ turn: { record } }) => ({
      title: 'Remember this place',
      detail: 'This is where you keep it.',
      announcement: `${record.item}: ${record.location}`,
    }),
    answering: ({ turn }) => ({
      title: 'Where is this kept?',
      detail: 'Tap its usual place.',
      announcement: turn.record.item,
    }),
    feedback: state =>
      createFeedbackPrompt(state, {
        missTitle: 'Here is where it is kept',
        detail: state.turn.record.item,
      }),
  },
  resultUnit: 'places',
};
