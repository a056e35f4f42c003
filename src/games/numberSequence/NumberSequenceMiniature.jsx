import { View } from 'react-native';
import AppText from '../../components/AppText';

const NumberSequenceMiniature = () => (
  <View className="flex-row gap-2">
    {['4', '9', '2', ''].map(digit => (
      <View
        key={digit}
        className={`h-20 w-14 items-center justify-center rounded-2xl border-[3px] bg-surface ${digit ? 'border-surface' : 'border-violet'}`}
      >
        <AppText variant="title" color="violet" maxScale={1}>
          {digit}
        </AppText>
      </View>
    ))}
  </View>
);

export default NumberSequenceMiniature;
