import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import FittedTitle from '../../../components/FittedTitle';
import RowText from '../../../components/RowText';
import { useAppearance } from '../../../context/AppearanceContext';
import { getTickDateTime } from '../../../domain/doses/ticks';
import {
  formatHistoryDetail,
  formatTickTime,
} from '../../../domain/doses/tickText';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { useRemainingWidth } from '../../../hooks/useRemainingWidth';
import { capitalizeText } from '../../../utils/capitalizeText';
import {
  findRelativeDayName,
  formatLocalDate,
  getDatePart,
} from '../../../utils/dates';
import { joinLabelParts } from '../../../utils/text';

// Fits "10:00 AM" at text scale 1.
const TIME_WIDTH = 92;
// The row's padding and border, and the gap after the time.
const NON_TEXT_WIDTH = 48;

// Each row states its day, because the day's heading scrolls out of view.
const formatTickDay = (tick, currentDate) => {
  const date = getDatePart(getTickDateTime(tick));
  return capitalizeText(
    findRelativeDayName(date, currentDate) ?? formatLocalDate(date, 'MMM d'),
  );
};

const HistoryRow = ({ tick, clock, onPress }) => {
  const { textScale } = useAppearance();
  const remainingWidth = useRemainingWidth(tick.name) - NON_TEXT_WIDTH;
  const isSideBySide =
    useColumnCount(170, 2) === 2 && remainingWidth >= TIME_WIDTH * textScale;
  const timeText = formatTickTime(tick);
  const dayText = formatTickDay(tick, clock.date);
  const detail = formatHistoryDetail(tick, clock);

  return (
    <AppPressable
      label={joinLabelParts(timeText, dayText, tick.name, detail)}
      minHeight={72}
      className={`px-4 py-2.5 ${isSideBySide ? 'flex-row items-center gap-3' : 'justify-center'}`}
      onPress={() => onPress(tick)}
    >
      <View
        className={
          isSideBySide ? '' : 'flex-row flex-wrap items-baseline gap-x-2.5'
        }
        style={{ minWidth: TIME_WIDTH * textScale }}
      >
        <AppText weight="bold" color={isSideBySide ? 'foreground' : 'primary'}>
          {timeText}
        </AppText>
        <DetailText>{dayText}</DetailText>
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
