import { View } from 'react-native';
import AppText from '../../../components/AppText';

/** States the dates that result from an editor's values. */
const DatePreview = ({ text }) => (
  <View className="rounded-3xl bg-blue-tint px-4 py-2.5">
    <AppText weight="bold" color="blue">
      {text}
    </AppText>
  </View>
);

export default DatePreview;
