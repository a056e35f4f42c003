import { getInitials } from '../../domain/initials';
import { joinLabelParts } from '../../utils/text';
import { createFeedbackPrompt } from '../recall/createFeedbackPrompt';
import RecallBoard from '../recall/RecallBoard';
import PersonCue from './PersonCue';
import rules, { hasInitialsCue } from './rules';

// A longer name would wrap the prompt and move the board.
const MAX_PROMPT_NAME_LENGTH = 15;

const introducePerson = ({ name }) =>
  name.length <= MAX_PROMPT_NAME_LENGTH
    ? `This is ${name}`
    : 'Remember this name';

const describeCue = turn => {
  const initials = [...getInitials(turn.record.name)].join(' ');
  return joinLabelParts(
    hasInitialsCue(turn) && `Initials ${initials}`,
    turn.record.relationship,
  );
};

export default {
  ...rules,
  Board: boardProps => <RecallBoard {...boardProps} Cue={PersonCue} />,
  instructions: [
    'Meet a few of your people.',
    'Then tap the name of each.',
    'Not sure? Tap “Show me.”',
  ],
  prompts: {
    study: ({ turn: { record } }) => ({
      title: introducePerson(record),
      detail: 'Take a good look.',
      announcement: joinLabelParts(record.name, record.relationship),
    }),
    answering: ({ turn }) => ({
      title: 'Who is this?',
      detail: 'Tap their name.',
      announcement: describeCue(turn),
    }),
    feedback: state =>
      createFeedbackPrompt(state, {
        missTitle: 'Here is the answer',
        detail: introducePerson(state.turn.record),
      }),
  },
  resultUnit: 'names',
  unplayableNotice: {
    message: 'This game needs two people with “Use in games” turned on.',
    buttonLabel: 'Open People',
  },
};
