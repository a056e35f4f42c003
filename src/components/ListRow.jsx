import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { joinLabelParts } from '../utils/text';
import AppPressable from './AppPressable';
import RowChevron from './RowChevron';
import RowText from './RowText';

/**
 * A pressable row for a `Card` or `RowGroup`. As text grows, `leading` is
 * hidden, then `trailing`. With `isLeadingEssential`, `leading` moves above the
 * text instead. A row with `children` passes a `label` that covers them.
 */
const ListRow = ({
  title,
  detail,
  label = joinLabelParts(title, detail),
  leading,
  trailing = <RowChevron />,
  isLarge = false,
  isLeadingEssential = false,
  onPress,
  children,
}) => {
  const { isStacked, isCompact } = useAppearance();

  return (
    <AppPressable
      label={label}
      onPress={onPress}
      minHeight={72}
      className="flex-row items-center gap-3.5 px-4 py-3.5"
    >
      {!isStacked && leading}
      <View className="flex-1 gap-2">
        {isStacked && isLeadingEssential && leading}
        <RowText title={title} detail={detail} isLarge={isLarge} className="">
          {children}
        </RowText>
      </View>
      {!isCompact && trailing}
    </AppPressable>
  );
};

export default ListRow;
