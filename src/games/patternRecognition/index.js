import PuzzlePiece from 'fluentui-emoji/icons/flat/puzzle-piece.svg';
import Cover from '../../../assets/images/games/pattern-recognition.svg';
import { createFeedbackPrompt, createSelectionPrompt } from '../common/prompts';
import PatternBoard from './PatternBoard';
import PatternMiniature from './PatternMiniature';
import {
  applyInput,
  createTurns,
  describeCell,
  getShowingPlan,
  scoreTurn,
} from './rules';

const describePattern = ({ filledIndexes, gridSize }) =>
  `Filled squares: ${filledIndexes.map(index => describeCell(index, gridSize)).join('. ')}`;

export default {
  name: 'Pattern Recognition',
  color: '#0A5054',
  Cover,
  picture: PuzzlePiece,
  accent: 'teal',
  instructions: [
    'See which squares are filled.',
    'Then tap the same squares.',
    'Tap Done when you finish.',
  ],
  Miniature: PatternMiniature,
  Board: PatternBoard,
  createTurns,
  getShowingPlan,
  emptyAnswer: [],
  applyInput,
  submitButton: { label: 'Done' },
  scoreTurn,
  prompts: {
    ready: ({ roundLabel }) => ({
      title: 'You will see a pattern',
      detail: roundLabel,
    }),
    showing: ({ turn }) => ({
      title: 'Remember this pattern',
      detail: `${turn.filledIndexes.length} squares are filled`,
      announcement: describePattern(turn),
    }),
    answering: ({ turn, answer }) =>
      createSelectionPrompt(
        'Tap the same squares',
        answer,
        turn.filledIndexes.length,
      ),
    feedback: ({ turn, score }) =>
      createFeedbackPrompt(
        score,
        'Here is the pattern.',
        describePattern(turn),
      ),
  },
};
