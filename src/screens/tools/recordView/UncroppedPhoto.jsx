import { useWindowDimensions, View } from 'react-native';
import Photo from '../../../components/Photo';
import { useAppearance } from '../../../context/AppearanceContext';
import { usePhotoAspectRatio } from '../../../hooks/usePhotoAspectRatio';

const MIN_HEIGHT = 200;
const PLACEHOLDER_ASPECT_RATIO = 2;

/**
 * The whole photo, as wide as the content. It shrinks to leave `reservedHeight`
 * of the window for the bars and the text under it.
 */
const UncroppedPhoto = ({ photoUri, alt, reservedHeight }) => {
  const { contentWidth } = useAppearance();
  const { height: windowHeight } = useWindowDimensions();
  const photo = usePhotoAspectRatio(photoUri);
  // `Photo` shows a placeholder for a file that does not load.
  const aspectRatio = photo.hasFailed
    ? PLACEHOLDER_ASPECT_RATIO
    : photo.aspectRatio;
  const maxHeight = Math.max(windowHeight - reservedHeight, MIN_HEIGHT);
  const height = Math.min(contentWidth / (aspectRatio ?? 1), maxHeight);

  return (
    <View className="items-center rounded-3xl bg-inset" style={{ height }}>
      {aspectRatio !== undefined && (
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
