/** Resolves a map from each of `photoNames` whose file exists to its size. */
export const measurePhotos = async (fileSystem, photoNames, getPath) => {
  const sizesByName = new Map();
  for (const photoName of photoNames) {
    const size = await fileSystem.findFileSize(getPath(photoName));
    if (size !== null) {
      sizesByName.set(photoName, size);
    }
  }
  return sizesByName;
};
