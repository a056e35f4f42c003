import House from 'fluentui-emoji/icons/flat/house-with-garden.svg';
import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Picture from '../../components/Picture';
import { useAppearance } from '../../context/AppearanceContext';

const ObjectCue = ({ record }) => {
  const { isShortScreen, isStacked } = useAppearance();
  const hasPicture = !isShortScreen && !isStacked;

  return (
    <View
      className={`items-center gap-2 rounded-3xl bg-teal-tint px-4 ${hasPicture ? 'py-7' : 'py-4'}`}
    >
      {hasPicture && <Picture source={House} size={88} />}
      <AppText variant="title" color="teal" className="text-center">
        {record.item}
      </AppText>
    </View>
  );
};

export default memo(ObjectCue);
