import {
  checkGeneratedTurns,
  countDistinct,
  LEVELS,
} from '../../../test/gameProperties';
import rules from './rules';
import { WORD_LISTS } from './wordLists';

test.each(LEVELS)(
  'level %i offers the shown words among at most 18 of the same list',
  level => {
    checkGeneratedTurns(rules.createTurns, { level }, ([turn]) => {
      const { words } = WORD_LISTS.find(list => list.name === turn.listName);

      expect(words).toEqual(expect.arrayContaining(turn.choices));
      expect(turn.choices).toEqual(expect.arrayContaining(turn.items));
      expect(turn.choices.length).toBeGreaterThan(turn.items.length);
      expect(turn.choices.length).toBeLessThanOrEqual(18);
    });
  },
);

test('each round of a game has another list', () => {
  checkGeneratedTurns(rules.createTurns, { level: 1 }, turns => {
    expect(countDistinct(turns.map(turn => turn.listName))).toBe(turns.length);
  });
});
