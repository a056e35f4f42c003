import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useServices } from '../context/ServicesContext';

/**
 * Returns `{ aspectRatio, hasFailed }`. The ratio is the photo's width divided
 * by its height. It is undefined until it loads, and for a `null` `photoUri`.
 */
export const usePhotoAspectRatio = photoUri => {
  const { fileSystem } = useServices();
  const [result, setResult] = useState({ hasFailed: false });

  useEffect(() => {
    if (photoUri !== null) {
      Image.getSize(
        fileSystem.getPhotoUri(photoUri),
        (width, height) =>
          setResult({ aspectRatio: width / height, hasFailed: false }),
        () => setResult({ hasFailed: true }),
      );
    }
  }, [fileSystem, photoUri]);

  return result;
};
