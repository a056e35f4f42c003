import { useState } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';

/**
 * Fills the free height and centers `children({ width, height })` in it. The
 * board is out of the layout flow, so its size cannot change the measurement.
 */
const BoardArea = ({ minHeight, maxHeight, children }) => {
  const { contentWidth } = useAppearance();
  const [height, setHeight] = useState(minHeight);

  return (
    <View
      className="grow"
      style={{ minHeight, maxHeight }}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <View className="absolute inset-0 items-center justify-center">
        {children({ width: contentWidth, height })}
      </View>
    </View>
  );
};

export default BoardArea;
