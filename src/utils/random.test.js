import fc from 'fast-check';
import { createSeededRandom } from '../../dev/fakes/random';
import { createRange } from './arrays';
import { sampleEvenly, shuffleItems } from './random';

test('shuffleItems produces every order', () => {
  const random = createSeededRandom(1);

  const orders = createRange(100).map(() =>
    shuffleItems([1, 2, 3], random).join(),
  );

  expect(new Set(orders).size).toBe(6);
});

test('sampleEvenly spreads the rest over the lists that still have items', () => {
  const itemLists = [['a1'], ['b1', 'b2', 'b3'], ['c1', 'c2', 'c3']];

  fc.assert(
    fc.property(fc.integer(), seed => {
      const items = sampleEvenly(itemLists, 5, createSeededRandom(seed));

      expect([...new Set(items)].map(([letter]) => letter).sort()).toEqual([
        ...'abbcc',
      ]);
    }),
  );
});

test('sampleEvenly does not return the items in rotation order', () => {
  const random = createSeededRandom(1);

  const orders = createRange(100).map(() =>
    sampleEvenly([[...'aa'], [...'bb']], 4, random).join(''),
  );

  expect(orders).toContain('aabb');
});
