import fc from 'fast-check';
import { isBase64 } from './encoding';

const encodeBase64 = bytes => Buffer.from(bytes).toString('base64');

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
