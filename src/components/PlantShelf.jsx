import { View } from 'react-native';
import { SHELF_COLOR } from '../constants/plants';
import { createRange } from '../utils/arrays';
import Plant from './Plant';

/** A decorative shelf of `columnCount` equal columns. `plants` fill the first ones. */
const PlantShelf = ({ plants, columnCount = plants.length, plantWidth }) => (
  <View>
    <View className="flex-row">
      {createRange(columnCount).map(index => (
        <View key={index} className="flex-1 items-center">
          {plants[index] && (
            <Plant
              kind={plants[index].kind}
              stage={plants[index].stage}
              width={plantWidth}
            />
          )}
        </View>
      ))}
    </View>
    <View
      className="h-2.5 rounded-full"
      style={{ backgroundColor: SHELF_COLOR }}
    />
  </View>
);

export default PlantShelf;
