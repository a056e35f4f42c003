import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Decoration from '../../../components/Decoration';
import DetailText from '../../../components/DetailText';
import Picture from '../../../components/Picture';

const FactRow = ({ fact: { label, value, picture } }) => (
  <View accessible className="flex-row items-center gap-4 px-4 py-3.5">
    <Decoration>
      <Picture source={picture} size={36} />
    </Decoration>
    <View className="flex-1">
      <DetailText>{label}</DetailText>
      <AppText weight="bold">{value}</AppText>
    </View>
  </View>
);

export default FactRow;
