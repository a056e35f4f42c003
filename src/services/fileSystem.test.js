const PLATFORMS = [
  {
    platform: 'android',
    directories: {
      DocumentDirectoryPath: '/app/files',
      CachesDirectoryPath: '/app/cache',
      TemporaryDirectoryPath: '/app/cache',
    },
    temporaryPaths: [
      '/app/cache/summary4821907365.pdf',
      '/app/cache/Memory Porch backup.json',
      '/app/cache/rn_image_picker_lib_temp_3b241101-e2bb-4255-8caf-4136c566a962.heic',
      '/app/cache/9c5b94b1-35ad-49bb-b118-8e8fc24abf80',
    ],
    systemPaths: [
      '/app/cache/WebView',
      '/app/cache/image_cache',
      '/app/cache/notifee_core_database.lck',
    ],
  },
  {
    platform: 'ios',
    directories: {
      DocumentDirectoryPath: '/app/Documents',
      CachesDirectoryPath: '/app/Library/Caches',
      TemporaryDirectoryPath: '/app/tmp/',
    },
    temporaryPaths: [
      '/app/Library/Caches/Memory Porch backup.json',
      '/app/Library/Caches/9C5B94B1-35AD-49BB-B118-8E8FC24ABF80',
      '/app/tmp/summary.pdf',
      '/app/tmp/3B241101-E2BB-4255-8CAF-4136C566A962.jpg',
      '/app/tmp/com.memoryporch.app-Inbox',
    ],
    systemPaths: [
      '/app/Library/Caches/Snapshots',
      '/app/Library/Caches/com.memoryporch.app',
      '/app/tmp/WebKit',
    ],
  },
];

describe.each(PLATFORMS)(
  'on $platform',
  ({ directories, temporaryPaths, systemPaths }) => {
    const documentsDirectory = directories.DocumentDirectoryPath;
    let library;
    let fileSystem;

    /** Returns the set of existing paths, from which `unlink` deletes. */
    const mockExistingPaths = paths => {
      const existingPaths = new Set(paths);
      library.exists.mockImplementation(async path => existingPaths.has(path));
      library.unlink.mockImplementation(async path => {
        existingPaths.delete(path);
      });
      library.readDir.mockImplementation(async directory =>
        [...existingPaths]
          .filter(path => path.startsWith(directory))
          .map(path => ({ path, name: path.split('/').pop() })),
      );
      return existingPaths;
    };

    beforeEach(() => {
      library = {
        ...directories,
        exists: jest.fn(),
        mkdir: jest.fn(),
        readDir: jest.fn(),
        stat: jest.fn(),
        unlink: jest.fn(),
        writeFile: jest.fn(),
      };
      jest.resetModules();
      jest.doMock('@dr.pogodin/react-native-fs', () => library);
      fileSystem = require('./fileSystem').fileSystem;
    });

    test.each(['database', 'mmkv', 'photos'])(
      'excludes the %s directory from backups',
      async name => {
        await fileSystem.prepareDirectories();

        expect(library.mkdir).toHaveBeenCalledWith(
          `${documentsDirectory}/${name}`,
          {
            NSURLIsExcludedFromBackupKey: true,
          },
        );
      },
    );

    test('lists each temporary entry once', async () => {
      mockExistingPaths([...temporaryPaths, ...systemPaths]);

      const entries = await fileSystem.listTemporaryEntries();

      expect(entries.map(entry => entry.path).sort()).toEqual(
        [...temporaryPaths, ...systemPaths].sort(),
      );
    });

    test('does not unlink a missing file, which would reject', async () => {
      mockExistingPaths([]);

      await fileSystem.deleteFile(fileSystem.getPhotoPath('rosa.jpg'));

      expect(library.unlink).not.toHaveBeenCalled();
    });

    test('lists photos by file name', async () => {
      mockExistingPaths([`${documentsDirectory}/photos/rosa.jpg`]);

      expect(await fileSystem.listPhotoNames()).toEqual(['rosa.jpg']);
    });

    test('returns an encoded file URI for a photo', () => {
      expect(fileSystem.getPhotoUri('rosa #1.jpg')).toBe(
        `file://${documentsDirectory}/photos/rosa%20%231.jpg`,
      );
    });

    test('resolves the size of a file', async () => {
      library.stat.mockResolvedValue({ path: temporaryPaths[0], size: 2048 });

      expect(await fileSystem.getFileSize(temporaryPaths[0])).toBe(2048);
    });

    test('rejects a failed write', async () => {
      library.writeFile.mockRejectedValue(new Error('No space left on device'));

      const write = fileSystem.writeFile(temporaryPaths[0], '{}', 'utf8');

      await expect(write).rejects.toThrow('No space left on device');
    });
  },
);
