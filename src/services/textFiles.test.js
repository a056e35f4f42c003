import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import fc from 'fast-check';
import { readTextFile, writeTextFile } from './textFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  appendFile: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  writeFile: jest.fn(),
}));

const PATH = '/cache/backup.json';

let fileBytes;

beforeEach(() => {
  stat.mockImplementation(async () => ({ size: fileBytes.length }));
  // The library's 'ascii' is Latin-1.
  read.mockImplementation(async (_, length, position, encoding) =>
    fileBytes.toString(
      encoding === 'ascii' ? 'latin1' : encoding,
      position,
      position + length,
    ),
  );
  writeFile.mockImplementation(async (_, text) => {
    fileBytes = Buffer.from(text);
  });
  appendFile.mockImplementation(async (_, text) => {
    fileBytes = Buffer.concat([fileBytes, Buffer.from(text)]);
  });
});

const checkTexts = assertText =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'grapheme' }),
      fc.integer({ min: 1, max: 9 }),
      assertText,
    ),
  );

test('reads any text whole, wherever the chunks end', () =>
  checkTexts(async (text, chunkLength) => {
    fileBytes = Buffer.from(text);

    expect(await readTextFile(PATH, chunkLength)).toBe(text);
  }));

test('replaces a file with any text, wherever the chunks end', () =>
  checkTexts(async (text, chunkLength) => {
    fileBytes = Buffer.from('previous content');

    await writeTextFile(PATH, text, chunkLength);

    expect(fileBytes.toString()).toBe(text);
  }));
