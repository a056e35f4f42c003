import { Buffer } from 'buffer';
import { injectAsyncFaults } from './faults';

export const TEMPORARY_DIRECTORY = '/temporary';

export const getFileBytes = (device, path) => {
  if (!device.files.has(path)) {
    throw new Error(`ENOENT: no file at path=${path}`);
  }
  return device.files.get(path);
};

export const setFile = (device, path, bytes) => {
  device.files.set(path, bytes);
  device.modifiedTimes.set(path, Date.now());
  device.onStorageChange();
};

export const listPathsBelow = (device, directory) =>
  [...device.files.keys()].filter(path => path.startsWith(`${directory}/`));

/** Like the phone, this keeps a byte-order mark. */
export const decodeText = bytes =>
  new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);

/** `encoding` is 'utf8' or 'base64'. */
export const encodeContent = (content, encoding) =>
  encoding === 'utf8'
    ? new TextEncoder().encode(content)
    : Buffer.from(content, encoding);

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/**
 * `device.files` maps paths to bytes. As on both phones, a write needs its
 * parent directory. As on iOS, a copy refuses to overwrite.
 */
export const createFakeFileSystem = device => {
  const getPhotoDirectory = () => `${device.documentsDirectory}/photos`;
  const getPhotoPath = fileName => `${getPhotoDirectory()}/${fileName}`;
  const directories = new Set([TEMPORARY_DIRECTORY]);

  const listNames = directory => [
    ...new Set(
      listPathsBelow(device, directory).map(
        path => path.slice(directory.length + 1).split('/')[0],
      ),
    ),
  ];
  const createDirectory = path => {
    if (path && !directories.has(path)) {
      directories.add(path);
      device.modifiedTimes.set(path, Date.now());
      createDirectory(getParentPath(path));
    }
  };
  const writeBytes = async (path, bytes) => {
    const parentPath = getParentPath(path);
    if (parentPath !== getPhotoDirectory() && !directories.has(parentPath)) {
      throw new Error(`ENOENT: no directory at parentPath=${parentPath}`);
    }
    setFile(device, path, bytes);
    await device.waitForDisk();
  };
  const deleteFile = path => {
    for (const filePath of [path, ...listPathsBelow(device, path)]) {
      device.files.delete(filePath);
    }
    device.onStorageChange();
  };
  const copyFile = (sourcePath, targetPath) => {
    if (device.files.has(targetPath)) {
      throw new Error(`EEXIST: a file exists at targetPath=${targetPath}`);
    }
    return writeBytes(targetPath, getFileBytes(device, sourcePath));
  };

  return {
    getPhotoPath,
    getTemporaryPath: fileName => `${TEMPORARY_DIRECTORY}/${fileName}`,
    getPhotoUri: fileName => {
      const bytes = Buffer.from(device.files.get(getPhotoPath(fileName)) ?? []);
      return `data:image/jpeg;base64,${bytes.toString('base64')}`;
    },
    ...injectAsyncFaults(device, 'fileSystem', {
      prepareDirectories: () => {},
      listPhotoNames: () => listNames(getPhotoDirectory()),
      getFileSize: path => getFileBytes(device, path).length,
      findFileSize: path => device.files.get(path)?.length ?? null,
      createDirectory,
      readBytes: (path, offset, byteCount) =>
        String.fromCharCode(
          ...getFileBytes(device, path).subarray(offset, offset + byteCount),
        ),
      readTextFile: async path => {
        await device.waitForDisk();
        return decodeText(getFileBytes(device, path));
      },
      writeFile: (path, content, encoding) =>
        writeBytes(path, encodeContent(content, encoding)),
      copyFile,
      moveFile: async (sourcePath, targetPath) => {
        await copyFile(sourcePath, targetPath);
        deleteFile(sourcePath);
      },
      deleteFile,
      listTemporaryEntries: () =>
        listNames(TEMPORARY_DIRECTORY).map(name => {
          const path = `${TEMPORARY_DIRECTORY}/${name}`;
          const modifiedTime = device.modifiedTimes.get(path) ?? 0;
          return { name, path, modifiedTime };
        }),
    }),
  };
};
