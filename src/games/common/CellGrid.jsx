import { View } from 'react-native';
import Grid from '../../components/Grid';

/** A `Grid` exactly as wide as its cells, which are `cellSize` wide. */
const CellGrid = ({ columnCount, cellSize, gap, children }) => (
  <View style={{ width: columnCount * (cellSize + gap) - gap }}>
    <Grid columnCount={columnCount} gap={gap}>
      {children}
    </Grid>
  </View>
);

export default CellGrid;
