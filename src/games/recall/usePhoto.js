import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/**
 * Returns the props of a `FittedPhoto`, or `null` if `photoUri` is `null` or
 * its file cannot be read. `photoUri` must not change while mounted.
 */
export const usePhoto = photoUri => {
  const { fileSystem } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (photoUri !== null) {
      Image.getSize(
        fileSystem.getPhotoUri(photoUri),
        (width, height) => setAspectRatio(width / height),
        () => setHasFailed(true),
      );
    }
  }, [fileSystem, photoUri]);

  return photoUri === null || hasFailed
    ? null
    : { photoUri, aspectRatio, onError: () => setHasFailed(true) };
};
