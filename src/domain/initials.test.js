import fc from 'fast-check';
import { getInitials } from './initials';

test.each([
  ["O'Brien", 'O'],
  ['josé', 'J'],
  ['E\u0301mile Zola', 'ÉZ'],
  ['Nguyễn Thị Lan', 'NL'],
  ['李明', '李'],
  ['محمد علي', 'م'],
  ['Анна Ли', 'АЛ'],
  ['🌷 Rosa Diaz', 'RD'],
  ['👩‍⚕️Maria', 'M'],
  ['Sam Okafor (next door)', 'SO'],
  ['John Smith Jr.', 'JS'],
  ['john smith sr', 'JS'],
  ['John Smith, III (cousin)', 'JS'],
  ['Asha Patel, M.D., PhD', 'AP'],
  ['Naomi Ii', 'NI'],
  ['JR', 'J'],
  ['🌷', ''],
])('the initials of %s are %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('initials hold only letters and digits', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      expect(getInitials(name)).toMatch(/^[\p{L}\p{N}\p{M}]*$/u);
    }),
  );
});
