import { DeviceEventEmitter, NativeModules } from 'react-native';
import { archive } from './archive';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  listContents: jest.fn(),
  unzip: jest.fn(),
  zipFolder: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const OPTIONS = {
  archivePath: '/cache/backup.zip',
  directory: '/cache/content',
  entryPaths: ['photos'],
  onProgress: () => {},
};

const createNativeError = (code, message) =>
  Object.assign(new Error(message), { code });

const emitProgress = progress =>
  DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });

test('forwards progress only while it packs', async () => {
  const onProgress = jest.fn();
  nativeModule.zipFolder.mockImplementation(async () => emitProgress(0.5));

  await archive.packDirectory({ ...OPTIONS, onProgress });
  emitProgress(1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('unpacks only the given entries', async () => {
  nativeModule.unzip.mockResolvedValue('/cache/content');

  expect(await archive.unpackEntries(OPTIONS)).toEqual({ status: 'unpacked' });
  expect(nativeModule.unzip).toHaveBeenLastCalledWith(
    '/cache/backup.zip',
    '/cache/content',
    'UTF-8',
    ['photos'],
  );
});

test.each([
  ['ERR_FILE_NOT_FOUND', 'failed to open zip file'],
  ['ERR_CORRUPT_ARCHIVE', 'Zip headers not found. Probably not a zip file'],
  ['ERR_UNZIP', 'Expected central directory entry not found (#2)'],
])('reports the listing error %s, "%s", as damage', async (code, message) => {
  nativeModule.listContents.mockRejectedValue(createNativeError(code, message));

  expect(await archive.listEntries('/cache/backup.zip')).toEqual({
    status: 'damaged',
  });
});

test.each([
  ['ERR_UNZIP', 'Reached end of entry, but crc verification failed for a.jpg'],
  ['ERR_UNZIP', 'java.io.EOFException: Unexpected end of input stream'],
  ['ERR_UNZIP', 'File header and local file header mismatch'],
  ['ERR_UNZIP', 'Could not fill buffer'],
  ['ERR_UNZIP', 'failed to read zip entry'],
  ['ERR_CORRUPT_ARCHIVE', 'failed to extract zip entry'],
])('reports the unpacking error %s, "%s", as damage', async (code, message) => {
  nativeModule.unzip.mockRejectedValue(createNativeError(code, message));

  expect(await archive.unpackEntries(OPTIONS)).toEqual({ status: 'damaged' });
});

test.each([
  'java.io.IOException: write failed: ENOSPC (No space left on device)',
  'failed to write extracted file',
])('rejects on the full disk of "%s"', async message => {
  nativeModule.unzip.mockRejectedValue(createNativeError('ERR_UNZIP', message));

  await expect(archive.unpackEntries(OPTIONS)).rejects.toThrow(message);
});
