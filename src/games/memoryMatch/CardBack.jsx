import { View } from 'react-native';
import Sprig from '../../../assets/images/sprig.svg';
import Picture from '../../components/Picture';
import { useAppearance } from '../../context/AppearanceContext';

const CardBack = ({ size }) => {
  const { colors } = useAppearance();

  return (
    <View
      className="items-center justify-center bg-primary"
      style={{ width: size, height: size, borderRadius: size * 0.2 }}
    >
      <Picture
        source={Sprig}
        size={size * 0.52}
        color={colors['primary-light']}
      />
    </View>
  );
};

export default CardBack;
