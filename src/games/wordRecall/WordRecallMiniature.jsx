import { View } from 'react-native';
import Grid from '../../components/Grid';
import MiniatureChip from '../common/MiniatureChip';

const WordRecallMiniature = () => (
  <View className="w-60">
    <Grid columnCount={2} gap={8}>
      <MiniatureChip text="Garden" isSelected />
      <MiniatureChip text="Pencil" />
      <MiniatureChip text="River" />
      <MiniatureChip text="Kettle" isSelected />
    </Grid>
  </View>
);

export default WordRecallMiniature;
