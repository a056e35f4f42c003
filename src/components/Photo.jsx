import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import Icon from './Icon';

const MAX_CORNER_RADIUS = 24;

/**
 * A user's photo, cropped to fill a square of `size`, or `width` by `height`.
 * `fallback` fills the frame if `photoUri` is `null` or its file does not load.
 * The screen reader skips the photo, because text beside it names the record.
 */
const Photo = ({
  photoUri,
  size,
  width = size,
  height = size,
  borderRadius = Math.min(width * 0.2, MAX_CORNER_RADIUS),
  alt = 'Photo',
  fallback,
  onError,
}) => {
  const { fileSystem } = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState(null);
  const hasPhoto = Boolean(photoUri) && photoUri !== failedPhotoUri;

  const handleError = () => {
    setFailedPhotoUri(photoUri);
    onError?.();
  };

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-inset"
      style={{ width, height, borderRadius }}
    >
      {hasPhoto ? (
        <Image
          // A recycled row must not show the previous record's photo while this one loads.
          key={photoUri}
          alt={alt}
          accessibilityIgnoresInvertColors
          source={{ uri: fileSystem.getPhotoUri(photoUri) }}
          onError={handleError}
          style={{ width, height }}
        />
      ) : (
        (fallback ?? (
          <Icon icon={faImage} color="outline" size={height * 0.4} />
        ))
      )}
    </View>
  );
};

export default Photo;
