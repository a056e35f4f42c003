// fflate's `unzipSync` checks no CRC and hides each entry's flags, so the fake
// archive reads the ZIP structure itself. ZIP64 is not supported.
import { Buffer } from 'buffer';
import { gzipSync, inflateSync } from 'fflate';

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_LENGTH = 22;
const ENTRY_SIGNATURE = 0x02014b50;
const DEFLATE_METHOD = 8;
const SYMBOLIC_LINK_TYPE = 0o12;

const convertToBuffer = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

/** Returns the entries of a ZIP file, or throws if it has no valid directory. */
export const readCentralDirectory = bytes => {
  const buffer = convertToBuffer(bytes);
  const endOffset = buffer.lastIndexOf(END_RECORD_SIGNATURE);
  if (endOffset < 0 || endOffset + END_RECORD_LENGTH > buffer.length) {
    throw new Error('bytes has no end of central directory record');
  }
  let offset = buffer.readUInt32LE(endOffset + 16);

  return Array.from({ length: buffer.readUInt16LE(endOffset + 10) }, () => {
    const header = convertToBuffer(buffer.subarray(offset));
    if (header.readUInt32LE(0) !== ENTRY_SIGNATURE) {
      throw new Error(`No central directory entry at offset=${offset}`);
    }
    const nameEnd = 46 + header.readUInt16LE(28);
    offset += nameEnd + header.readUInt16LE(30) + header.readUInt16LE(32);
    return {
      path: header.toString('utf8', 46, nameEnd),
      isEncrypted: header[8] % 2 === 1,
      isDeflated: header.readUInt16LE(10) === DEFLATE_METHOD,
      crc: header.readUInt32LE(16),
      compressedSize: header.readUInt32LE(20),
      size: header.readUInt32LE(24),
      isSymbolicLink: Math.floor(header[41] / 16) === SYMBOLIC_LINK_TYPE,
      localOffset: header.readUInt32LE(42),
    };
  });
};

/** A gzip stream ends with the CRC-32 and the length of its content. */
const calculateCrc = content => {
  const stream = convertToBuffer(gzipSync(content, { level: 0 }));
  return stream.readUInt32LE(stream.length - 8);
};

/** Like both phones, this verifies the CRC and ignores the declared size. */
export const readEntryContent = (bytes, entry) => {
  const header = convertToBuffer(bytes.subarray(entry.localOffset));
  const start = 30 + header.readUInt16LE(26) + header.readUInt16LE(28);
  const data = header.subarray(start, start + entry.compressedSize);
  const content = entry.isDeflated ? inflateSync(data) : data;
  if (calculateCrc(content) !== entry.crc) {
    throw new Error(`CRC mismatch in the entry at path=${entry.path}`);
  }
  return content;
};
