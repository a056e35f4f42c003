import ArtistPalette from 'fluentui-emoji/icons/flat/artist-palette.svg';
import Cover from '../../../assets/images/games/color-sequence.svg';
import { formatCount } from '../../utils/text';
import { createFeedbackPrompt } from '../common/prompts';
import ColorSequenceBoard from './ColorSequenceBoard';
import ColorSequenceMiniature from './ColorSequenceMiniature';
import {
  applyInput,
  createTurns,
  getShowingPlan,
  isAnswerComplete,
  scoreTurn,
} from './rules';

export default {
  name: 'Color Sequence',
  color: '#232B4A',
  Cover,
  picture: ArtistPalette,
  accent: 'rose',
  instructions: [
    'Watch the colors, one by one.',
    'Tap them in the same order.',
    'The sequence grows as you go.',
  ],
  Miniature: ColorSequenceMiniature,
  Board: ColorSequenceBoard,
  createTurns,
  getShowingPlan,
  emptyAnswer: [],
  applyInput,
  isAnswerComplete,
  scoreTurn,
  prompts: {
    ready: ({ turn, roundLabel }) => ({
      title: `You will see ${formatCount(turn.sequence.length, 'color')}`,
      detail: roundLabel,
    }),
    showing: ({ turn: { sequence }, stepIndex }) => {
      const detail = `Color ${stepIndex + 1} of ${sequence.length}`;
      return {
        title: 'Watch the colors',
        detail,
        announcement: `${detail}: ${sequence[stepIndex]}`,
      };
    },
    answering: ({ turn, answer }) => {
      const detail = `${answer.length} of ${turn.sequence.length} tapped`;
      return { title: 'Tap the colors in order', detail, announcement: detail };
    },
    feedback: ({ turn, score }) =>
      createFeedbackPrompt(
        score,
        'Here is the order.',
        `The colors were ${turn.sequence.join(', ')}.`,
      ),
  },
};
