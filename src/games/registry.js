import categorySort from './categorySort';
import colorSequence from './colorSequence';
import facesAndNames from './facesAndNames';
import memoryMatch from './memoryMatch';
import numberSequence from './numberSequence';
import objectRecall from './objectRecall';
import patternRecognition from './patternRecognition';
import wordRecall from './wordRecall';

/**
 * Game definitions by id, in the order of the Games list.
 * `docs/architecture.md` describes the fields of a definition.
 */
export const GAMES = {
  memoryMatch,
  wordRecall,
  numberSequence,
  patternRecognition,
  colorSequence,
  categorySort,
  facesAndNames,
  objectRecall,
};
