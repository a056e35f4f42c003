import { memo } from 'react';
import { View } from 'react-native';

/** Its fill is neutral, so that it cannot be taken for a pad's color. */
const ColorSlot = ({ size, isFilled }) => (
  <View
    className={`rounded-full border-2 ${isFilled ? 'border-foreground bg-foreground' : 'border-outline bg-surface'}`}
    style={{ width: size / 2, height: size / 2, margin: size / 4 }}
  />
);

export default memo(ColorSlot);
