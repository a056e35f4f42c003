import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import FittedTitle from '../../../components/FittedTitle';
import RowText from '../../../components/RowText';
import { useAppearance } from '../../../context/AppearanceContext';
import {
  formatHistoryDetail,
  formatTickTime,
} from '../../../domain/doses/tickText';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useSpareWidth } from '../../../hooks/useSpareWidth';
import { joinLabelParts } from '../../../utils/text';

// Fits "10:00 AM" at text scale 1.
const TIME_WIDTH = 92;
// The row's padding and border, and the gap after the time.
const NON_TEXT_WIDTH = 48;

const HistoryRow = ({ tick, clock, onPress }) => {
  const { textScale } = useAppearance();
  const spareWidth = useSpareWidth(tick.name) - NON_TEXT_WIDTH;
  const isSideBySide =
    useColumnCount(170, 2) === 2 && spareWidth >= TIME_WIDTH * textScale;
  const timeText = formatTickTime(tick);
  const detail = formatHistoryDetail(tick, clock);

  return (
    <AppPressable
      label={joinLabelParts(timeText, tick.name, detail)}
      minHeight={72}
      className={`px-4 py-2.5 ${isSideBySide ? 'flex-row items-center gap-3' : 'justify-center'}`}
      onPress={() => onPress(tick)}
    >
      <View style={{ minWidth: TIME_WIDTH * textScale }}>
        <AppText weight="bold" color={isSideBySide ? 'foreground' : 'primary'}>
          {timeText}
        </AppText>
      </View>
      <RowText
        title={<FittedTitle text={tick.name} />}
        detail={detail}
        className={isSideBySide ? 'flex-1' : ''}
      />
    </AppPressable>
  );
};

export default HistoryRow;
