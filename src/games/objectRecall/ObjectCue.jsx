import House from 'fluentui-emoji/icons/flat/house-with-garden.svg';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Picture from '../../components/Picture';
import { useAppearance } from '../../context/AppearanceContext';

const ObjectCue = ({ record }) => {
  const { isShortScreen, isStacked } = useAppearance();

  return (
    <View className="grow items-center justify-center gap-2 rounded-3xl bg-teal-tint p-4">
      {!isShortScreen && !isStacked && <Picture source={House} size={88} />}
      <AppText variant="title" color="teal" className="text-center">
        {record.item}
      </AppText>
    </View>
  );
};

export default ObjectCue;
