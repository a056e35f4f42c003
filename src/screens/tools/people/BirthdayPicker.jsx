import { useState } from 'react';
import AppModal from '../../../components/AppModal';
import BackHeader from '../../../components/BackHeader';
import ChoiceButton from '../../../components/ChoiceButton';
import Grid from '../../../components/Grid';
import Screen from '../../../components/Screen';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { useColumnCount } from '../../../hooks/useColumnCount';
import {
  formatAnnualDate,
  listMonthDays,
  MONTH_NAMES,
  splitMonthDay,
} from '../../../utils/monthDays';

const listMonthOptions = birthday =>
  MONTH_NAMES.map((monthName, monthIndex) => ({
    value: monthIndex,
    label: monthName,
    isSelected:
      birthday !== null && splitMonthDay(birthday).monthIndex === monthIndex,
  }));

const listDayOptions = (birthday, monthIndex) =>
  listMonthDays(monthIndex).map(monthDay => ({
    value: monthDay,
    label: String(splitMonthDay(monthDay).day),
    accessibilityLabel: formatAnnualDate(monthDay),
    isSelected: monthDay === birthday,
  }));

/** Takes a birthday in two taps: the month, then one of its days. */
const BirthdayPicker = ({ birthday, onConfirm, onCancel }) => {
  const [monthIndex, setMonthIndex] = useState(null);
  const hasMonth = monthIndex !== null;
  const title = hasMonth
    ? `Which day in ${MONTH_NAMES[monthIndex]}?`
    : 'Which month?';
  const titleRef = useAccessibilityFocus(title);
  const monthColumnCount = useColumnCount(134, 2);
  const dayColumnCount = Math.max(3, useColumnCount(76, 5));
  const options = hasMonth
    ? listDayOptions(birthday, monthIndex)
    : listMonthOptions(birthday);

  const handleBack = () => (hasMonth ? setMonthIndex(null) : onCancel());

  return (
    <AppModal label="Birthday" className="bg-page" onClose={handleBack}>
      <Screen
        key={title}
        header={
          <BackHeader title={title} titleRef={titleRef} onBack={handleBack} />
        }
      >
        <Grid
          role="radiogroup"
          aria-label={title}
          columnCount={hasMonth ? dayColumnCount : monthColumnCount}
          gap={8}
        >
          {options.map(option => (
            <ChoiceButton
              key={option.value}
              role="radio"
              textVariant={hasMonth ? 'button' : 'body'}
              {...option}
              onPress={hasMonth ? onConfirm : setMonthIndex}
            />
          ))}
        </Grid>
      </Screen>
    </AppModal>
  );
};

export default BirthdayPicker;
