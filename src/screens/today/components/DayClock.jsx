import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { getGreeting, isLateNight } from '../../../domain/dayClock';
import {
  formatLocalDate,
  formatMonthDay,
  getDatePart,
  getTimePart,
} from '../../../utils/dates';
import { formatTime, getDayPeriod } from '../../../utils/times';
import SafetyButton from './SafetyButton';

const WEEKDAY_FONT_SIZE = 40;
// The width of "Wednesday", the longest word, divided by its font size.
const WEEKDAY_WIDTH_RATIO = 5.6;
const SAFETY_BUTTON_WIDTH = 134;

/**
 * The greeting, weekday, date and time. With `isCondensed`, "Friday morning"
 * replaces the greeting, except after midnight: "Saturday night" would then
 * read as the coming night.
 */
const DayClock = ({ isCondensed = false, hasSafetyButton }) => {
  const { contentWidth, isCompact } = useAppearance();
  const currentDateTime = useCurrentDateTime();
  const date = getDatePart(currentDateTime);
  const time = getTimePart(currentDateTime);
  const weekday = formatLocalDate(date, 'EEEE');
  const hasGreeting = !isCondensed || isLateNight(time);
  const isButtonBeside = hasSafetyButton && !isCompact;
  const weekdayFontSize = Math.min(
    WEEKDAY_FONT_SIZE,
    (contentWidth - (isButtonBeside ? SAFETY_BUTTON_WIDTH : 0)) /
      WEEKDAY_WIDTH_RATIO,
  );

  return (
    <View>
      <View className="flex-row items-start gap-1">
        <View className="flex-1">
          {hasGreeting && (
            <AppText maxScale={1.4} className="-mb-1">
              {getGreeting(time)}
            </AppText>
          )}
          <Heading
            variant="display"
            maxScale={weekdayFontSize / TEXT_VARIANTS.display.fontSize}
          >
            {hasGreeting ? weekday : `${weekday} ${getDayPeriod(time)}`}
          </Heading>
        </View>
        {isButtonBeside && <SafetyButton />}
      </View>
      <AppText weight="semibold" maxScale={1.5} className="-mt-1.5">
        {`${formatMonthDay(date, date)}, ${formatTime(time)}`}
      </AppText>
      {hasSafetyButton && isCompact && <SafetyButton isFullWidth />}
    </View>
  );
};

export default DayClock;
