import { useEffect, useState } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import Photo from '../../../components/Photo';
import { useAppearance } from '../../../context/AppearanceContext';
import { useServices } from '../../../context/ServicesContext';

const MIN_HEIGHT = 200;
const PLACEHOLDER_ASPECT_RATIO = 2;

/** Returns the width of the photo divided by its height, or `null` until it loads. */
const useAspectRatio = photoUri => {
  const { fileSystem } = useServices();
  const [aspectRatio, setAspectRatio] = useState(null);

  useEffect(() => {
    Image.getSize(
      fileSystem.getPhotoUri(photoUri),
      (width, height) => setAspectRatio(width / height),
      // `Photo` shows a placeholder for a file that does not load.
      () => setAspectRatio(PLACEHOLDER_ASPECT_RATIO),
    );
  }, [fileSystem, photoUri]);

  return aspectRatio;
};

/**
 * The whole photo, as wide as the content. It shrinks to leave `reservedHeight`
 * of the window for the bars and the text under it.
 */
const UncroppedPhoto = ({ photoUri, alt, reservedHeight }) => {
  const { contentWidth } = useAppearance();
  const { height: windowHeight } = useWindowDimensions();
  const aspectRatio = useAspectRatio(photoUri);
  const maxHeight = Math.max(windowHeight - reservedHeight, MIN_HEIGHT);
  const height = Math.min(contentWidth / (aspectRatio ?? 1), maxHeight);

  return (
    <View className="items-center" style={{ height }}>
      {aspectRatio !== null && (
        <Photo
          photoUri={photoUri}
          alt={alt}
          width={height * aspectRatio}
          height={height}
        />
      )}
    </View>
  );
};

export default UncroppedPhoto;
