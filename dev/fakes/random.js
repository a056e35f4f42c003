import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a deterministic replacement for `Math.random`. */
export const createSeededRandom = seed => {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
};
