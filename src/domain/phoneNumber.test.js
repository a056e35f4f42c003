import fc from 'fast-check';
import { getDialUrl, parsePhoneNumber } from './phoneNumber';

test.each([
  ['202.555.0143', '202 555 0143'],
  [' 202\u2011555\u20130143\u00A0', '202 555 0143'],
  ['(+44) (0) 20 7946 0958', '+44 20 7946 0958'],
  ['0044 (0)20 7946 0958', '0044 20 7946 0958'],
  ['011 33 (0)1 42 68 53', '011 33 1 42 68 53'],
  ['(0)20 7946 0958', '0 20 7946 0958'],
  ['＋１ ２０２ ５５５', '+1 202 555'],
  ['1-2-3-4-5-6-7-8-9-0-1', '12345678901'],
])('stores %j as %j', (input, expectedValue) => {
  expect(parsePhoneNumber(input).value ?? null).toBe(expectedValue);
});

test.each([
  ['', /enter a phone number/],
  ['12', /at least 3 digits/],
  ['1234567890123456', /at most 15 digits/],
  ['1-800-FLOWERS', /letters/],
  ['555 0143 ext. 12', /extension/],
  ['555 0143, 555 0178', /comma/],
  ['555-0143 555-0178', /just one number/],
  ['5550143\n5550178', /just one number/],
  ['555 + 0143', /\+ sign/],
  ['*67 555 0143', /\* sign/],
])('refuses %j with a message matching %s', (input, expectedError) => {
  expect(parsePhoneNumber(input)).toEqual({
    error: expect.stringMatching(expectedError),
  });
});

test('separators never change the dialed digits', () => {
  const separatedDigit = fc.tuple(
    fc.nat(9),
    fc.constantFrom('', ' ', '-', '.', ') ', '\u2014', '\u00A0', '\u200E'),
  );

  fc.assert(
    fc.property(
      fc.array(separatedDigit, { minLength: 3, maxLength: 15 }),
      parts => {
        const expectedUrl = `tel:${parts.map(([digit]) => digit).join('')}`;

        expect(getDialUrl(parsePhoneNumber(parts.flat().join('')).value)).toBe(
          expectedUrl,
        );
      },
    ),
  );
});

test('every accepted number has the stored format and is stable', () => {
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.constantFrom(...'0123456789+ ()-'),
        maxLength: 30,
        size: 'max',
      }),
      input => {
        const value = parsePhoneNumber(input).value ?? null;
        fc.pre(value !== null);

        expect(value).toMatch(/^(?=.{3,20}$)\+?\d+( \d+)*$/);
        expect(parsePhoneNumber(value).value ?? null).toBe(value);
      },
    ),
  );
});
