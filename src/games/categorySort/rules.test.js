import {
  checkGeneratedTurns,
  countDistinct,
  LEVELS,
} from '../../../test/gameProperties';
import rules from './rules';
import { SETS_BY_TIER } from './sets';

const listRoundTurns = (turns, roundIndex) =>
  turns.filter(turn => turn.roundIndex === roundIndex);

const listCardTurns = turns => turns.filter(turn => !turn.isStudy);

const getSetKey = ({ bins }) => bins.map(bin => bin.name).join();

/** Derives a round's tier from what the player sees. */
const getTier = roundTurns => {
  const [{ hasPictures, bins }] = roundTurns;
  if (roundTurns.some(turn => turn.isStudy)) {
    return 5;
  }
  return hasPictures ? bins.length - 1 : 4;
};

test.each([
  [1, [1, 1, 2, 3]],
  [5, [2, 3, 3, 4]],
  [10, [4, 4, 5, 5]],
])('level %i has the tiers %j', (level, expected) => {
  checkGeneratedTurns(rules.createTurns, { level }, turns => {
    const tiers = [0, 1, 2, 3].map(index =>
      getTier(listRoundTurns(turns, index)),
    );
    expect(tiers).toEqual(expected);
  });
});

test.each(LEVELS)('level %i uses four different sets', level => {
  checkGeneratedTurns(rules.createTurns, { level }, turns => {
    const firstTurns = turns.filter(turn => turn.cardIndex === 0);
    expect(countDistinct(firstTurns.map(getSetKey))).toBe(4);
  });
});

test.each([1, 10])('a round at level %i has nine different cards', level => {
  checkGeneratedTurns(rules.createTurns, { level }, turns => {
    const cardKeys = listCardTurns(turns).map(
      turn => `${turn.roundIndex} ${turn.item}`,
    );
    expect([cardKeys.length, countDistinct(cardKeys)]).toEqual([36, 36]);
  });
});

test('every bin of a round gets a card', () => {
  checkGeneratedTurns(rules.createTurns, { level: 1 }, turns => {
    const binNames = listRoundTurns(turns, 3).map(turn => turn.correctBinName);
    expect(countDistinct(binNames)).toBe(4);
  });
});

test('a bin holds the cards sorted into it so far', () => {
  checkGeneratedTurns(rules.createTurns, { level: 10 }, turns => {
    const earlierTurns = listCardTurns(listRoundTurns(turns, 3));
    const { bins } = earlierTurns.pop();

    for (const { name, items } of bins) {
      expect(items).toEqual(
        earlierTurns
          .filter(turn => turn.correctBinName === name)
          .map(turn => turn.item),
      );
    }
  });
});

describe('tier 5', () => {
  const checkRound = assertTurns =>
    checkGeneratedTurns(rules.createTurns, { level: 10 }, turns =>
      assertTurns(listRoundTurns(turns, 3)),
    );

  test('has a notice after every two or three cards', () => {
    checkRound(turns => {
      const pattern = turns.map(turn => (turn.isStudy ? '|' : 'c')).join('');
      expect(pattern).toMatch(/^c{2,3}(\|c{2,3})+$/);
    });
  });

  test('changes the question at each notice and nowhere else', () => {
    checkRound(turns => {
      const laterTurns = turns.slice(1);
      expect(
        laterTurns.filter(
          (turn, index) => turn.question !== turns[index].question,
        ),
      ).toEqual(laterTurns.filter(turn => turn.isStudy));
    });
  });

  test('expects the bin that fits the current question', () => {
    const sets = SETS_BY_TIER[5].flatMap(set => [set, set.alternateSet]);

    checkRound(turns => {
      for (const turn of listCardTurns(turns)) {
        const { bins } = sets.find(set => getSetKey(set) === getSetKey(turn));
        expect(
          bins.find(bin => bin.name === turn.correctBinName).items,
        ).toContain(turn.item);
      }
    });
  });
});

test.each([
  ['Sea', [true]],
  ['Farm', [false]],
])('putting a "Sea" card in %j is marked %j', (answer, expected) => {
  expect(rules.markTurn({ correctBinName: 'Sea' }, answer)).toEqual(expected);
});

test.each([
  ['a correct card', 7, true, 1200],
  ['a miss', 7, false, null],
  ["a round's last card", 8, true, null],
])('the feedback duration after %s', (_, cardIndex, isCorrect, expected) => {
  expect(
    rules.getFeedbackDurationMs({ turn: { cardIndex }, marks: [isCorrect] }),
  ).toBe(expected);
});
