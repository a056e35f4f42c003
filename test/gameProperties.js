import fc from 'fast-check';
import { createSeededRandom } from '../dev/fakes/random';

export const LEVELS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

/** Calls `assertTurns` with the turns that `createTurns` generates from many seeds. */
export const checkGeneratedTurns = (createTurns, setup, assertTurns) =>
  fc.assert(
    fc.property(fc.integer(), seed => {
      assertTurns(createTurns({ ...setup, random: createSeededRandom(seed) }));
    }),
    { numRuns: 20 },
  );

export const hasAdjacentRepeat = items =>
  items.some((item, index) => item === items[index + 1]);

export const countDistinct = items => new Set(items).size;
