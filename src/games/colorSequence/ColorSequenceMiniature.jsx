import { View } from 'react-native';
import PadFace from './PadFace';

const ColorSequenceMiniature = () => (
  <View className="flex-row items-center gap-2">
    <PadFace colorName="Red" size={72} />
    <View className="rounded-3xl border-4 border-foreground p-[3px]">
      <PadFace colorName="Blue" size={84} />
    </View>
    <PadFace colorName="Yellow" size={72} />
  </View>
);

export default ColorSequenceMiniature;
