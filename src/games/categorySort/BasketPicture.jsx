import { memo } from 'react';
import { View } from 'react-native';
import Wicker from '../../../assets/images/boards/basket.svg';

const BasketPicture = ({ top, width, height }) => (
  <View aria-hidden className="absolute" style={{ top }}>
    <Wicker width={width} height={height} preserveAspectRatio="none" />
  </View>
);

export default memo(BasketPicture);
