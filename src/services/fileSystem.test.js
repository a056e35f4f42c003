import {
  exists,
  mkdir,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fileSystem } from './fileSystem';

// As on Android, the two temporary directories are one.
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/app/files',
  CachesDirectoryPath: '/app/cache',
  TemporaryDirectoryPath: '/app/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

test.each(['database', 'mmkv', 'photos'])(
  'excludes the %s directory from iOS backups',
  async name => {
    await fileSystem.prepareDirectories();

    expect(mkdir).toHaveBeenCalledWith(`/app/files/${name}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
  },
);

test('lists a temporary entry once, with its time in milliseconds', async () => {
  const entry = { name: 'summary.pdf', path: '/app/cache/summary.pdf' };
  readDir.mockResolvedValue([{ ...entry, mtime: new Date(1500) }]);

  expect(await fileSystem.listTemporaryEntries()).toEqual([
    { ...entry, modifiedTime: 1500 },
  ]);
});

test('does not unlink a missing file, which would reject', async () => {
  exists.mockResolvedValue(false);

  await fileSystem.deleteFile('/app/cache/summary.pdf');

  expect(unlink).not.toHaveBeenCalled();
});

test('returns an encoded file URI for a photo', () => {
  expect(fileSystem.getPhotoUri('rosa #1.jpg')).toBe(
    'file:///app/files/photos/rosa%20%231.jpg',
  );
});

test.each([
  ['file', 2048],
  ['directory', null],
  ['missing entry', null],
])('finds the size of a %s to be %s', async (kind, expectedSize) => {
  exists.mockResolvedValue(kind !== 'missing entry');
  stat.mockResolvedValue({ size: 2048, isFile: () => kind !== 'directory' });

  expect(await fileSystem.findFileSize('/app/cache/a')).toBe(expectedSize);
});

test('passes the length of a byte range before its offset', async () => {
  await fileSystem.readBytes('/app/cache/a', 100, 22);

  expect(read).toHaveBeenCalledWith('/app/cache/a', 22, 100, 'ascii');
});
