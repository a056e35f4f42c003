import { View } from 'react-native';
import { createRange, splitIntoChunks } from '../utils/arrays';

/** Lays out the array `children` in `columnCount` equal columns. */
const Grid = ({ columnCount, gap = 12, children, ...viewProps }) => (
  <View collapsable={false} style={{ gap }} {...viewProps}>
    {splitIntoChunks(children, columnCount).map((cells, rowIndex) => (
      <View key={rowIndex} className="flex-row" style={{ gap }}>
        {createRange(columnCount).map(columnIndex => (
          <View key={columnIndex} className="flex-1">
            {cells[columnIndex]}
          </View>
        ))}
      </View>
    ))}
  </View>
);

export default Grid;
