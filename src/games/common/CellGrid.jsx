import { View } from 'react-native';

// Keeps rounding to device pixels from wrapping a row early.
const WIDTH_TOLERANCE = 0.5;

/** Wraps children that are `cellSize` wide into `columnCount` columns. */
const CellGrid = ({ columnCount, cellSize, gap, children }) => (
  <View
    className="flex-row flex-wrap justify-center self-center"
    style={{
      gap,
      width: columnCount * (cellSize + gap) - gap + WIDTH_TOLERANCE,
    }}
  >
    {children}
  </View>
);

export default CellGrid;
