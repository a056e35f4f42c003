import { View } from 'react-native';
import Picture from '../../components/Picture';
import MiniatureChip from './MiniatureChip';

/** The miniature of a game that shows one picture and several answers. */
const ChoiceMiniature = ({ picture, correctText, otherText }) => (
  <View className="flex-row items-center gap-4">
    <View className="rounded-3xl bg-surface p-3.5">
      <Picture source={picture} size={68} />
    </View>
    <View className="gap-2">
      <MiniatureChip text={correctText} isSelected />
      <MiniatureChip text={otherText} />
    </View>
  </View>
);

export default ChoiceMiniature;
