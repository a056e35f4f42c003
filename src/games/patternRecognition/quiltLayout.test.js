import fc from 'fast-check';
import { calculateQuiltLayout } from './quiltLayout';

test('a quilt fits its space with cells of at least 56 points', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 3, max: 5 }),
      fc.integer({ min: 296, max: 400 }),
      (gridSize, size) => {
        const { padding, gap, cellSize } = calculateQuiltLayout(gridSize, size);

        expect(cellSize).toBeGreaterThanOrEqual(56);
        expect(
          2 * padding + gridSize * (cellSize + gap) - gap,
        ).toBeLessThanOrEqual(size);
      },
    ),
  );
});
