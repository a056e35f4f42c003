import { memo } from 'react';
import { View } from 'react-native';

const ColorSlot = ({ size, isFilled }) => (
  <View
    className={`rounded-full border-2 ${isFilled ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
    style={{ width: size / 2, height: size / 2, margin: size / 4 }}
  />
);

export default memo(ColorSlot);
