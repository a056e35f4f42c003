import { formatGarden } from './garden';

test('the seventh played day brings the first plant to bloom', () => {
  expect(formatGarden(7)).toBe('7 days played, 1 in bloom');
});
