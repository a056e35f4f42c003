import { memo } from 'react';
import { View } from 'react-native';

/** A decorative picture. `source` is an imported SVG file. */
const Picture = ({ source: Source, size, color }) => (
  <View aria-hidden>
    <Source width={size} height={size} color={color} />
  </View>
);

export default memo(Picture);
