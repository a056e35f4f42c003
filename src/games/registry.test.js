import { createSampleScenario } from '../../dev/scenarios/areas';
import { checkGeneratedTurns, LEVELS } from '../../test/gameProperties';
import { GAME_IDS } from '../constants/games';
import { calculateAccuracy, sumScores } from '../domain/scoring';
import { findPartnerIndex } from './memoryMatch/rules';
import { GAMES } from './registry';

/** Opens unseen cards from left to right, and takes a pair as soon as it is known. */
const listCardInputs = ({ cards }) => {
  const inputs = [];
  let unseenIndex = 0;
  while (unseenIndex < cards.length) {
    const firstIndex = unseenIndex++;
    const partnerIndex = findPartnerIndex(cards, firstIndex);
    const secondIndex =
      partnerIndex < firstIndex ? partnerIndex : unseenIndex++;
    inputs.push(firstIndex, secondIndex);
    if (findPartnerIndex(cards, secondIndex) < firstIndex) {
      inputs.push(findPartnerIndex(cards, secondIndex), secondIndex);
    }
  }
  return inputs;
};

const PERFECT_INPUTS = {
  memoryMatch: listCardInputs,
  wordRecall: turn => turn.words,
  numberSequence: turn => turn.digits,
  patternRecognition: turn => turn.filledIndexes,
  colorSequence: turn => turn.sequence,
  categorySort: turn => [turn.correctBinName],
  facesAndNames: turn => [turn.record.name],
  objectRecall: turn => [turn.record.location],
};

const { people, objectPlaces } = createSampleScenario().records;
const RECORDS = { facesAndNames: people, objectRecall: objectPlaces };

const scorePerfectTurn = (gameId, turn) => {
  const { applyInput, emptyAnswer, scoreTurn } = GAMES[gameId];
  const inputs = PERFECT_INPUTS[gameId](turn);
  return scoreTurn(
    turn,
    inputs.reduce(
      (answer, input) => applyInput(turn, answer, input),
      emptyAnswer,
    ),
  );
};

test('defines every game id', () => {
  expect(Object.keys(GAMES).sort()).toEqual([...GAME_IDS].sort());
});

describe.each(GAME_IDS)('%s', gameId => {
  test.each(LEVELS)(
    'scores exactly 1 for perfect memory at level %i',
    level => {
      checkGeneratedTurns(
        GAMES[gameId].createTurns,
        { level, records: RECORDS[gameId] },
        turns => {
          const score = sumScores(
            turns.map(turn => scorePerfectTurn(gameId, turn)),
          );

          expect(calculateAccuracy(score)).toBe(1);
        },
      );
    },
  );
});
