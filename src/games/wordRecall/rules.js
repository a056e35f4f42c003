import { scoreSelection } from '../../domain/scoring';
import { splitIntoChunks } from '../../utils/arrays';
import { sampleItems } from '../../utils/random';
import { toggleSelection } from '../common/answers';
import { WORDS } from './words';

// Indexed by level - 1.
const WORD_COUNTS = [3, 4, 4, 5, 6, 6, 7, 8, 9, 10];
const DISTRACTOR_COUNTS = [3, 4, 6, 5, 6, 8, 9, 8, 9, 10];
const ROUND_COUNTS = [4, 3, 3, 3, 2, 2, 2, 2, 2, 2];

const WORD_DURATION_MS = 3000;

export const createTurns = ({ level, random }) => {
  const wordCount = WORD_COUNTS[level - 1];
  const choiceCount = wordCount + DISTRACTOR_COUNTS[level - 1];
  const gameWords = sampleItems(
    WORDS,
    choiceCount * ROUND_COUNTS[level - 1],
    random,
  );
  return splitIntoChunks(gameWords, choiceCount).map((choices, roundIndex) => ({
    roundIndex,
    choices,
    words: sampleItems(choices, wordCount, random),
  }));
};

export const getShowingPlan = ({ words }) => ({
  stepCount: words.length,
  stepDurationMs: WORD_DURATION_MS,
});

export const applyInput = ({ words }, answer, word) =>
  toggleSelection(answer, word, words.length);

export const scoreTurn = ({ words }, answer) => scoreSelection(words, answer);
