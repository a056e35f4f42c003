import fc from 'fast-check';
import { formatPhoneNumber, getDialUrl, parsePhoneNumber } from './phoneNumber';
import { emergencyContacts } from './records/emergency';

const getDigits = text => text.replace(/\D/g, '');

const createDigitArbitrary = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength, maxLength });

const regionArbitrary = fc.constantFrom(
  'US',
  'CA',
  'GB',
  'DE',
  'IT',
  'AU',
  'IN',
  '419',
);

test.each([
  ['2025550143', 'US', '202 555 0143'],
  ['1 (202) 555-0143', 'US', '1 202 555 0143'],
  ['202.555.0143', 'US', '202 555 0143'],
  ['202/555-0143', 'US', '202 555 0143'],
  [' 202\u2011555\u20130143\u00A0', 'US', '202 555 0143'],
  ['\u202D+44 7700 900123\u202C', 'US', '+44 7700 900123'],
  ['Mobile: 202-555-0143', 'US', '202 555 0143'],
  ['tel:+1-202-555-0143', 'GB', '+1 202 555 0143'],
  ['＋１ ２０２ ５５５ ０１４３', 'US', '+1 202 555 0143'],
  ['٢٠٢٥٥٥٠١٤٣', 'US', '202 555 0143'],
  ['020-7946 0958', 'GB', '020 7946 0958'],
  ['+44 (020) 7946 0958', 'US', '+44 20 7946 0958'],
  ['(+44) (0) 20 7946 0958', 'US', '+44 20 7946 0958'],
  ['0044 (0)20 7946 0958', 'DE', '+44 20 7946 0958'],
  ['+39 (0)6 6988 4857', 'US', '+39 06 6988 4857'],
  ['71234567', 'BO', '71234567'],
  ['9-1-1', 'US', '911'],
  ['211', 'US', '211'],
  ['988', 'CA', '988'],
  ['999', 'GB', '999'],
  ['000', 'AU', '000'],
  ['1177', 'SE', '1177'],
  ['116 123', 'GB', '116123'],
])('stores %j in %s as %j, with no warning', (input, regionCode, value) => {
  expect(parsePhoneNumber(input, regionCode)).toEqual({ value });
});

test.each([
  ['303-555-014', 'US', '303 555 014'],
  ['1 202 555 014', 'US', '1 202 555 014'],
  ['202-555-0143 12', 'US', '202 555 0143 12'],
  ['555-0143 555-0178', 'US', '555 0143 555 0178'],
  ['202', 'US', '202'],
  ['2025', 'US', '2025'],
  ['0143', 'US', '0143'],
  ['1800', 'US', '1800'],
  ['917', 'US', '917'],
  ['020', 'GB', '020'],
  ['1-800', 'US', '1 800'],
  ['555-0143', 'CA', '555 0143'],
  ['020 7946 0958', 'US', '020 7946 0958'],
  ['20 7946 0958', 'GB', '20 7946 0958'],
  ['020 7946 09', 'GB', '020 7946 09'],
  ['202 555 0143', '419', '202 555 0143'],
  ['9-8-7-6-5-4-3-2-1-0-9', 'US', '98765432109'],
])('warns about %j in %s and keeps %j', (input, regionCode, value) => {
  expect(parsePhoneNumber(input, regionCode)).toEqual({
    value,
    warning: expect.stringContaining('may not be a working number'),
  });
});

test.each([
  ['', /enter a phone number/],
  ['12', /whole phone number/],
  ['1-800-FLOWERS', /keys that show its letters/],
  ['202-555-0143;12', /without the extension or its digits/],
  ['202-555-0143,,12#', /without the extension or its digits/],
  ['202-555-0143 (12)', /without the extension or its digits/],
  ['202-555-0143 ext. 12', /without the extension or its digits/],
  ['555 0143, 555 0178', /just one/],
  ['555-0143 / 555-0178', /just one/],
  ['911/112', /just one/],
  ['5550143\n5550178', /just one/],
  ['1234567890123456', /just one/],
  ['*67 202 555 0143', /no code before or after/],
])('refuses %j with a message matching %s', (input, expectedError) => {
  expect(parsePhoneNumber(input, 'US')).toEqual({
    error: expect.stringMatching(expectedError),
  });
});

test.each([
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['0044 20 7946 0958', 'tel:00442079460958'],
  ['555 0143', 'tel:5550143'],
])('dials the stored number %j as %s', (phoneNumber, expectedUrl) => {
  expect(getDialUrl(phoneNumber)).toBe(expectedUrl);
});

test.each([
  ['2025550143', '202 555 0143'],
  ['+12025550143', '+1 202 555 0143'],
  ['5550143', '555 0143'],
  ['+44 7700 900123', '+44 7700 900123'],
])('displays the stored number %j as %j', (phoneNumber, expectedText) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expectedText);
});

test('keeps every digit, except the prefixes of an international number', () => {
  const separatedDigit = fc.tuple(
    fc.nat(9),
    fc.constantFrom('', '', '', ' ', '-', '.', ') ', '\u2014', '\u200E'),
  );

  fc.assert(
    fc.property(
      fc.constantFrom('', '', '0', '+44 ', '+49 (0)', '0039 '),
      fc.array(separatedDigit, { minLength: 7, maxLength: 11 }),
      regionArbitrary,
      (prefix, parts, regionCode) => {
        const input = prefix + parts.flat().join('');

        const { value } = parsePhoneNumber(input, regionCode);

        const [, callingCode, nationalText] = value.match(
          /^(?:\+(\d{1,3}) )?(.*)/,
        );
        const prefixPattern = callingCode
          ? `(0[01]\\d*)?${callingCode}[018]?`
          : '';
        expect(getDigits(input)).toMatch(
          new RegExp(`^${prefixPattern}${getDigits(nationalText)}$`),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('never silently joins more digits to a complete number', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(
        ['202-555-0143', 'US'],
        ['020 7946 0958', 'GB'],
        ['030 123456', 'DE'],
      ),
      fc.constantFrom(';', ',', ' x', '#', '*', '/', ' or ', '&', '\n', ' +'),
      createDigitArbitrary(1, 8),
      ([phoneNumber, regionCode], separator, extraDigits) => {
        expect(
          parsePhoneNumber(phoneNumber + separator + extraDigits, regionCode),
        ).toHaveProperty('error');
      },
    ),
  );
});

test('every accepted number is storable and parses to itself', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', '+'),
      fc.string({
        unit: fc.constantFrom(...'0123456789 ()-'),
        maxLength: 24,
        size: 'max',
      }),
      regionArbitrary,
      (prefix, text, regionCode) => {
        const { value } = parsePhoneNumber(prefix + text, regionCode);
        fc.pre(value !== undefined);

        expect(emergencyContacts.fields.phone.isStorable(value)).toBe(true);
        expect(parsePhoneNumber(value, regionCode).value).toBe(value);
      },
    ),
    { numRuns: 500 },
  );
});
