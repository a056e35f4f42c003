import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import { TEXT_VARIANTS } from '../../../constants/theme';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { getGreeting, isLateNight } from '../../../domain/dayClock';
import {
  formatMonthDay,
  formatWeekday,
  getDatePart,
  getTimePart,
} from '../../../utils/dates';
import { formatTime, getDayPeriod } from '../../../utils/times';
import { getLongestWordLength } from '../../../utils/wordWidth';
import SafetyButton from './SafetyButton';

const WEEKDAY_FONT_SIZE = 40;
// The mean letter width of "Wednesday" divided by its font size.
const LETTER_WIDTH_RATIO = 0.62;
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
  const weekday = formatWeekday(date);
  const hasGreeting = !isCondensed || isLateNight(time);
  const title = hasGreeting ? weekday : `${weekday} ${getDayPeriod(time)}`;
  const isButtonBeside = hasSafetyButton && !isCompact;
  const weekdayFontSize = Math.min(
    WEEKDAY_FONT_SIZE,
    (contentWidth - (isButtonBeside ? SAFETY_BUTTON_WIDTH : 0)) /
      (getLongestWordLength(title) * LETTER_WIDTH_RATIO),
  );

  return (
    <View>
      <View className="flex-row items-start gap-1">
        <View className="flex-1">
          {hasGreeting && (
            <AppText variant="banner" className="-mb-1">
              {getGreeting(time)}
            </AppText>
          )}
          <Heading
            variant="display"
            maxScale={weekdayFontSize / TEXT_VARIANTS.display.fontSize}
          >
            {title}
          </Heading>
        </View>
        {isButtonBeside && <SafetyButton />}
      </View>
      <AppText variant="banner" weight="semibold" className="-mt-1.5">
        {`${formatMonthDay(date, date)}, ${formatTime(time)}`}
      </AppText>
      {hasSafetyButton && isCompact && <SafetyButton isFullWidth />}
    </View>
  );
};

export default DayClock;
