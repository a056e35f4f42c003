import { zipSync } from 'fflate';
import { injectAsyncFaults } from './faults';
import { getFileBytes, listPathsBelow, setFile } from './fileSystem';
import { readCentralDirectory, readEntryContent } from './zipFormat';

const DAMAGED = { status: 'damaged' };

const isDirectoryPath = path => path.endsWith('/');

/** Reads and writes real ZIP files. Like both phones, it skips symbolic links. */
export const createFakeArchive = device =>
  injectAsyncFaults(device, 'archive', {
    packDirectory: ({ directory, archivePath, onProgress }) => {
      const files = listPathsBelow(device, directory).map(path => [
        path.slice(directory.length + 1),
        [getFileBytes(device, path), { level: path.endsWith('.json') ? 1 : 0 }],
      ]);
      setFile(device, archivePath, zipSync(Object.fromEntries(files)));
      onProgress(1);
    },

    listEntries: archivePath => {
      const bytes = getFileBytes(device, archivePath);
      try {
        const entries = readCentralDirectory(bytes).map(
          ({ path, size, isEncrypted }) => ({
            path,
            size,
            isEncrypted,
            isDirectory: isDirectoryPath(path),
          }),
        );
        return { status: 'listed', entries };
      } catch {
        return DAMAGED;
      }
    },

    unpackEntries: ({ archivePath, entryPaths, directory, onProgress }) => {
      const bytes = getFileBytes(device, archivePath);
      const entries = readCentralDirectory(bytes).filter(
        ({ path, isSymbolicLink }) =>
          !isSymbolicLink &&
          !isDirectoryPath(path) &&
          entryPaths.some(entryPath => `${path}/`.startsWith(`${entryPath}/`)),
      );
      try {
        for (const [index, entry] of entries.entries()) {
          const content = readEntryContent(bytes, entry);
          setFile(device, `${directory}/${entry.path}`, content);
          onProgress((index + 1) / entries.length);
        }
        return { status: 'unpacked' };
      } catch {
        return DAMAGED;
      }
    },
  });
