import fc from 'fast-check';
import { parseDocument, parseManifest, serializeDocument } from './documents';

const TEXT = serializeDocument({ records: { people: [{ name: 'José' }] } });

test.each(['Shopping list', '%PDF-1.7', 'null', '[]', '{"format":"other"}'])(
  'reports %j as the wrong format',
  text => {
    expect(() => parseDocument(text)).toThrow('status=wrongFormat');
  },
);

test('reports a text that ends anywhere after its format as truncated', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: TEXT.indexOf(','), max: TEXT.length - 1 }),
      length => {
        expect(() => parseDocument(TEXT.slice(0, length))).toThrow(
          'status=truncated',
        );
      },
    ),
  );
});

test('reports a complete text with a syntax error as damaged', () => {
  expect(() => parseDocument(TEXT.replace('"José"', 'José'))).toThrow(
    'status=damaged',
  );
});

test.each(['latin1', 'utf16le'])(
  'refuses a file saved again as %s',
  encoding => {
    const text = Buffer.from(TEXT, encoding).toString();

    expect(() => parseDocument(text)).toThrow('status=wrongEncoding');
  },
);

test('accepts a replacement character that the user saved', () => {
  expect(parseDocument(serializeDocument({ body: '\uFFFD' })).body).toBe(
    '\uFFFD',
  );
});

test.each([
  [0, 'damaged'],
  ['2', 'damaged'],
  [3, 'newerVersion'],
])('reports formatVersion=%j as %s', (formatVersion, expectedStatus) => {
  expect(() => parseDocument(serializeDocument({ formatVersion }))).toThrow(
    `status=${expectedStatus}`,
  );
});

test('gives missing and invalid settings their defaults', () => {
  const text = serializeDocument({
    createdDate: '2027-01-02',
    pageCount: 0,
    settings: { textScale: 9, gentlePace: true },
  });

  expect(parseManifest(text).settings).toMatchObject({
    textScale: 1,
    gentlePace: true,
    defaultLengthMin: 7,
  });
});
