import { createSeededRandom } from '../../dev/fakes/random';
import { LEVELS } from '../../test/gameProperties';
import { loadRules } from '../../test/loadRules';
import { playRules } from '../../test/playRules';
import { loadSolver } from '../../test/solvers';
import { RECORDS_BY_GAME_ID } from '../../test/solvers/records';
import { GAME_IDS } from '../constants/games';
import { GAMES } from './registry';

const playEachLevel = gameId =>
  LEVELS.map(level => {
    const records = RECORDS_BY_GAME_ID[gameId];
    const setup = { level, records, random: createSeededRandom(level) };
    return playRules(loadRules(gameId), setup, loadSolver(gameId));
  });

test('defines every game id', () => {
  expect(Object.keys(GAMES).sort()).toEqual([...GAME_IDS].sort());
});

test("loads no game's rules with the names and covers", () => {
  const loadedGameIds = [];

  jest.isolateModules(() => {
    GAME_IDS.forEach(gameId =>
      jest.doMock(`./${gameId}/rules`, () => loadedGameIds.push(gameId)),
    );
    require('./registry');
    GAME_IDS.forEach(gameId => jest.dontMock(`./${gameId}/rules`));
  });

  expect(loadedGameIds).toEqual([]);
});

describe.each(Object.keys(GAMES))('%s without a mistake', gameId => {
  test('earns every mark at every level', () => {
    const marks = playEachLevel(gameId).flatMap(outcome => outcome.marks);

    expect(new Set(marks)).toEqual(new Set([true]));
  });

  test('takes at most 180 seconds, and 100 or more unless it is personal', () => {
    const durations = playEachLevel(gameId).map(outcome => outcome.durationSec);

    expect(Math.max(...durations)).toBeLessThanOrEqual(180);
    expect(Math.min(...durations)).toBeGreaterThanOrEqual(
      GAMES[gameId].unlock ? 0 : 100,
    );
  });
});
