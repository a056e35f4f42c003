import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { Image, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { getInitials } from '../domain/initials';
import { sumBy } from '../utils/arrays';
import AppText from './AppText';
import Icon from './Icon';

const ACCENTS = ['violet', 'rose', 'blue', 'teal', 'amber'];

const selectAccent = initials =>
  ACCENTS[
    sumBy([...initials], letter => letter.codePointAt(0)) % ACCENTS.length
  ];

const selectTextVariant = size => {
  if (size < 100) {
    return 'button';
  }
  return size < 160 ? 'display' : 'word';
};

/** A decorative portrait: the photo, or initials if none exists or loads. */
const Avatar = ({ name, photoUri = null, size = 64, onPhotoError }) => {
  const { colors } = useAppearance();
  const { fileSystem } = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState(null);
  const initials = getInitials(name);
  const accent = selectAccent(initials);
  const hasPhoto = photoUri !== null && photoUri !== failedPhotoUri;
  const sizeStyle = { width: size, height: size };

  const handlePhotoError = () => {
    setFailedPhotoUri(photoUri);
    onPhotoError?.();
  };

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ ...sizeStyle, backgroundColor: colors[`${accent}-tint`] }}
    >
      {hasPhoto && (
        <Image
          alt={`Photo of ${name}`}
          accessibilityIgnoresInvertColors
          source={{ uri: fileSystem.getPhotoUri(photoUri) }}
          onError={handlePhotoError}
          style={sizeStyle}
        />
      )}
      {!hasPhoto && initials !== '' && (
        <AppText variant={selectTextVariant(size)} maxScale={1} color={accent}>
          {initials}
        </AppText>
      )}
      {!hasPhoto && initials === '' && (
        <Icon icon={faUser} color={accent} size={size * 0.42} />
      )}
    </View>
  );
};

export default Avatar;
