import { InvalidBackupError } from '../../domain/backup/InvalidBackupError';
import { deleteTemporaryPath } from './temporaryFiles';
import { unpackArchive } from './unpackArchive';
import { unpackVersion1File } from './unpackVersion1File';

const ZIP_SIGNATURE = 'PK';

/**
 * Unpacks a backup of any version into `directory`, and resolves the directory
 * of its manifest. The content decides the type, since a file can be renamed.
 */
export const unpackPickedFile = async (
  services,
  { pickedFile, directory, limits, onProgress },
) => {
  const { documentPicker, fileSystem } = services;
  if (pickedFile.size > limits.maxFileBytes) {
    throw new InvalidBackupError('tooLarge');
  }
  const { status, path } = await documentPicker.copyDocument(pickedFile.uri);
  if (status === 'empty') {
    throw new InvalidBackupError('empty');
  }
  try {
    const size = await fileSystem.getFileSize(path);
    if (size === 0) {
      throw new InvalidBackupError('empty');
    }
    const signature = await fileSystem.readBytes(path, 0, ZIP_SIGNATURE.length);
    const unpackFile =
      signature === ZIP_SIGNATURE ? unpackArchive : unpackVersion1File;
    return await unpackFile(services, {
      file: { path, size },
      directory,
      limits,
      onProgress,
    });
  } finally {
    await deleteTemporaryPath(services, path);
  }
};
