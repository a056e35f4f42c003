import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

const HEIGHT = 480;

/** The porch's picture, an imported SVG file, along the bottom edge of its parent. */
const PorchScenery = ({ source: Source }) => {
  const { width } = useWindowDimensions();

  return (
    <View aria-hidden className="absolute bottom-0">
      <Source
        width={width}
        height={HEIGHT}
        preserveAspectRatio="xMidYMax slice"
      />
    </View>
  );
};

export default memo(PorchScenery);
