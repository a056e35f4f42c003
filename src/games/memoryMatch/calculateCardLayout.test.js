import fc from 'fast-check';
import { calculateCardLayout, MIN_BOARD_HEIGHT } from './calculateCardLayout';

test('any deal fits any board with cards of at least 56 pt', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(6, 8, 10, 12, 14, 16),
      fc.integer({ min: 296, max: 600 }),
      fc.integer({ min: MIN_BOARD_HEIGHT, max: 900 }),
      (cardCount, width, height) => {
        const { columnCount, gap, cardWidth, cardHeight } = calculateCardLayout(
          cardCount,
          { width, height },
        );

        const rowCount = Math.ceil(cardCount / columnCount);
        expect(Math.min(cardWidth, cardHeight)).toBeGreaterThanOrEqual(56);
        expect(columnCount * (cardWidth + gap) - gap).toBeLessThanOrEqual(
          width,
        );
        expect(rowCount * (cardHeight + gap) - gap).toBeLessThanOrEqual(height);
      },
    ),
  );
});
