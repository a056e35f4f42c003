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
  const weekday = formatLocalDate(date, 'EEEE');
  const hasGreeting = !isCondensed || isLateNight(time);
  const title = hasGreeting ? weekday : `${weekday} ${getDayPeriod(time)}`;
  const longestWordLength = Math.max(
    ...title.split(' ').map(word => word.length),
  );
  const isButtonBeside = hasSafetyButton && !isCompact;
  const weekdayFontSize = Math.min(
    WEEKDAY_FONT_SIZE,
    (contentWidth - (isButtonBeside ? SAFETY_BUTTON_WIDTH : 0)) /
      (longestWordLength * LETTER_WIDTH_RATIO),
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
            {title}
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
