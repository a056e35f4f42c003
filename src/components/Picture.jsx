import { memo } from 'react';
import { View } from 'react-native';

/** A decorative picture. `source` is an imported SVG file. */
const Picture = ({ source: Source, size }) => (
  <View aria-hidden>
    <Source width={size} height={size} />
  </View>
);

export default memo(Picture);
