import { useMemo, useState } from 'react';
import { usePhotoAspectRatio } from '../../hooks/usePhotoAspectRatio';

/**
 * Returns the props of a `FittedPhoto`, or `null` if `photoUri` is `null` or
 * its file cannot be read. `photoUri` must not change while mounted.
 */
export const usePhoto = photoUri => {
  const { aspectRatio = 1, hasFailed } = usePhotoAspectRatio(photoUri);
  const [hasDecodeError, setHasDecodeError] = useState(false);
  const photo = useMemo(
    () => ({ photoUri, aspectRatio, onError: () => setHasDecodeError(true) }),
    [photoUri, aspectRatio],
  );

  return photoUri === null || hasFailed || hasDecodeError ? null : photo;
};
