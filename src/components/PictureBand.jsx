import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import Picture from './Picture';

/** The top of a `Card`: a decorative `picture` on the tint of `accent`. */
const PictureBand = ({ picture, accent, height }) => {
  const { colors } = useAppearance();

  return (
    <View
      className="items-center justify-center rounded-t-[22px]"
      style={{ height, backgroundColor: colors[`${accent}-tint`] }}
    >
      <Picture source={picture} size={height * 0.9} />
    </View>
  );
};

export default PictureBand;
