import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import Picture from './Picture';

/** The top of a `Card`: a decorative `picture` on the tint of `accent`. */
const PictureBand = ({ picture, accent, height }) => {
  const { colors, isHighContrast } = useAppearance();

  return (
    <View
      // In high contrast the band lies inside the card's border.
      className={`items-center justify-center ${isHighContrast ? 'rounded-t-[22px]' : 'rounded-t-3xl'}`}
      style={{ height, backgroundColor: colors[`${accent}-tint`] }}
    >
      <Picture source={picture} size={height * 0.9} />
    </View>
  );
};

export default PictureBand;
