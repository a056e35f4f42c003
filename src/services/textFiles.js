// The library converts UTF-8 through an array with one number per byte, which
// takes hundreds of megabytes for a large backup. Chunks keep that array small.
import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';

const CHUNK_LENGTH = 262_144;
const MAX_CONTINUATION_BYTE_COUNT = 3;

/** Resolves the first byte offset from `offset` on that starts a character. */
const findCharacterBoundary = async (path, offset, fileSize) => {
  if (offset >= fileSize) {
    return fileSize;
  }
  const bytes = await read(path, MAX_CONTINUATION_BYTE_COUNT, offset, 'ascii');
  return offset + bytes.match(/^[\x80-\xBF]*/)[0].length;
};

export const readTextFile = async (path, chunkLength = CHUNK_LENGTH) => {
  const { size } = await stat(path);
  const chunks = [];
  let start = 0;
  while (start < size) {
    const end = await findCharacterBoundary(path, start + chunkLength, size);
    chunks.push(await read(path, end - start, start, 'utf8'));
    start = end;
  }
  return chunks.join('');
};

export const writeTextFile = async (path, text, chunkLength = CHUNK_LENGTH) => {
  await writeFile(path, '', 'utf8');
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair =
      text.codePointAt(start + chunkLength - 1) > 0xffff;
    const end = start + chunkLength + (splitsSurrogatePair ? 1 : 0);
    await appendFile(path, text.slice(start, end), 'utf8');
    start = end;
  }
};
