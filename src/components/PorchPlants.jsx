import { View } from 'react-native';
import Plant from './Plant';

/** A decorative row of `plants`, each `{ kind, stage }`, at the porch's scale. */
const PorchPlants = ({ plants }) => (
  <View className="-ml-1 flex-row">
    {plants.map(({ kind, stage }) => (
      <Plant key={kind} kind={kind} stage={stage} width={54} />
    ))}
  </View>
);

export default PorchPlants;
