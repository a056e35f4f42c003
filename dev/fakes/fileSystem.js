import { Buffer } from 'buffer';
import { injectAsyncFaults } from './faults';

export const TEMPORARY_DIRECTORY = '/temporary';

const getFileBytes = (device, path) => {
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

/** `encoding` is 'utf8' or 'base64'. Like the phone, this keeps a byte-order mark. */
export const readFile = (device, path, encoding) => {
  const bytes = getFileBytes(device, path);
  return encoding === 'utf8'
    ? new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)
    : Buffer.from(bytes).toString('base64');
};

export const encodeContent = (content, encoding) =>
  Buffer.from(
    encoding === 'utf8' ? new TextEncoder().encode(content) : content,
    encoding,
  );

/** `device.files` maps paths to bytes. Like iOS, a copy refuses to overwrite. */
export const createFakeFileSystem = device => {
  const getPhotoPath = fileName =>
    `${device.documentsDirectory}/photos/${fileName}`;
  const listPaths = prefix =>
    [...device.files.keys()].filter(path => path.startsWith(prefix));
  const listNames = directory => [
    ...new Set(
      listPaths(`${directory}/`).map(
        path => path.slice(directory.length + 1).split('/')[0],
      ),
    ),
  ];
  const deleteFile = path => {
    for (const filePath of [path, ...listPaths(`${path}/`)]) {
      device.files.delete(filePath);
    }
    device.onStorageChange();
  };
  const copyFile = (sourcePath, targetPath) => {
    if (device.files.has(targetPath)) {
      throw new Error(`EEXIST: a file exists at targetPath=${targetPath}`);
    }
    setFile(device, targetPath, getFileBytes(device, sourcePath));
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
      listPhotoNames: () =>
        listPaths(getPhotoPath('')).map(path => path.split('/').pop()),
      getFileSize: path => getFileBytes(device, path).length,
      readFile: (path, encoding) => readFile(device, path, encoding),
      writeFile: (path, content, encoding) =>
        setFile(device, path, encodeContent(content, encoding)),
      copyFile,
      moveFile: (sourcePath, targetPath) => {
        copyFile(sourcePath, targetPath);
        deleteFile(sourcePath);
      },
      deleteFile,
      listTemporaryEntries: () =>
        listNames(TEMPORARY_DIRECTORY).map(name => {
          const path = `${TEMPORARY_DIRECTORY}/${name}`;
          return {
            name,
            path,
            modifiedTime: device.modifiedTimes.get(path) ?? 0,
          };
        }),
    }),
  };
};
