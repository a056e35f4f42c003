import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import Picture from '../../../components/Picture';
import { useAppearance } from '../../../context/AppearanceContext';

const FactRow = ({ fact: { label, value, picture } }) => {
  const { isStacked } = useAppearance();

  return (
    <View accessible className="flex-row items-center gap-4 px-4 py-3.5">
      {!isStacked && <Picture source={picture} size={36} />}
      <View className="flex-1">
        <DetailText>{label}</DetailText>
        <AppText weight="bold">{value}</AppText>
      </View>
    </View>
  );
};

export default FactRow;
