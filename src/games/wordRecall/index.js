import OpenBook from 'fluentui-emoji/icons/flat/open-book.svg';
import Cover from '../../../assets/images/games/word-recall.svg';
import { createFeedbackPrompt, createSelectionPrompt } from '../common/prompts';
import { applyInput, createTurns, getShowingPlan, scoreTurn } from './rules';
import WordRecallBoard from './WordRecallBoard';
import WordRecallMiniature from './WordRecallMiniature';

export default {
  name: 'Word Recall',
  color: '#174A85',
  Cover,
  picture: OpenBook,
  accent: 'blue',
  instructions: [
    'Read each word as it appears.',
    'Then tap the words you saw.',
    'Tap Done when you finish.',
  ],
  Miniature: WordRecallMiniature,
  Board: WordRecallBoard,
  createTurns,
  getShowingPlan,
  emptyAnswer: [],
  applyInput,
  submitButton: { label: 'Done' },
  scoreTurn,
  prompts: {
    ready: ({ turn, roundLabel }) => ({
      title: `You will see ${turn.words.length} words`,
      detail: roundLabel,
    }),
    showing: ({ turn: { words }, stepIndex }) => {
      const detail = `Word ${stepIndex + 1} of ${words.length}`;
      return {
        title: 'Remember these words',
        detail,
        announcement: `${detail}: ${words[stepIndex]}`,
      };
    },
    answering: ({ turn, answer }) =>
      createSelectionPrompt('Tap the words you saw', answer, turn.words.length),
    feedback: ({ turn, score }) =>
      createFeedbackPrompt(
        score,
        'Here are the words.',
        `The words were ${turn.words.join(', ')}.`,
      ),
  },
};
