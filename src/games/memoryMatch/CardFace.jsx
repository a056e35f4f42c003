import { View } from 'react-native';
import Picture from '../../components/Picture';
import CheckBadge from '../common/CheckBadge';

const CardFace = ({ picture, size, isMatched = false }) => (
  <View
    className={`items-center justify-center border-2 ${isMatched ? 'border-primary bg-primary-tint' : 'border-outline bg-surface'}`}
    style={{ width: size, height: size, borderRadius: size * 0.2 }}
  >
    <Picture source={picture} size={size * 0.68} />
    {isMatched && <CheckBadge />}
  </View>
);

export default CardFace;
