import { View } from 'react-native';
import { SHELF_COLOR } from '../constants/plants';
import Plant from './Plant';

/** A decorative shelf with evenly spaced `plants`, each `{ kind, stage }`. */
const PlantShelf = ({ plants, plantWidth }) => (
  <View>
    <View className="flex-row justify-around">
      {plants.map(({ kind, stage }, index) => (
        <Plant key={index} kind={kind} stage={stage} width={plantWidth} />
      ))}
    </View>
    <View
      className="h-2.5 rounded-full"
      style={{ backgroundColor: SHELF_COLOR }}
    />
  </View>
);

export default PlantShelf;
