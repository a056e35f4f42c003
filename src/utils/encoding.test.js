import fc from 'fast-check';
import { calculateBase64Length, countUtf8Bytes, isBase64 } from './encoding';

const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

test('counts UTF-8 bytes, not characters', () => {
  expect(['a', 'é', '阿', '🌷'].map(countUtf8Bytes)).toEqual([1, 2, 3, 4]);
});

test('calculates the base64 length of any byte count', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(calculateBase64Length(bytes.length)).toBe(
        encodeBase64(bytes).length,
      );
    }),
  );
});

test('accepts the base64 of any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(isBase64(encodeBase64(bytes))).toBe(true);
    }),
  );
});

test.each(['AAA', 'A===', 'AA=A', 'AA==AAAA', 'AA\nA', 'AA-_', 1234, null])(
  'rejects %j as base64',
  value => {
    expect(isBase64(value)).toBe(false);
  },
);
