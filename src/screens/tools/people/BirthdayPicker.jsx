import Cake from 'fluentui-emoji/icons/flat/birthday-cake.svg';
import { useState } from 'react';
import { View } from 'react-native';
import ChoiceButton from '../../../components/ChoiceButton';
import Decoration from '../../../components/Decoration';
import Grid from '../../../components/Grid';
import Heading from '../../../components/Heading';
import PickerModal from '../../../components/pickers/PickerModal';
import Picture from '../../../components/Picture';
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
  const title = hasMonth ? 'Choose a day' : 'Choose a month';
  const monthColumnCount = useColumnCount(134, 2);
  const dayColumnCount = Math.max(3, useColumnCount(66, 4));
  const options = hasMonth
    ? listDayOptions(birthday, monthIndex)
    : listMonthOptions(birthday);

  const handleBack = () => (hasMonth ? setMonthIndex(null) : onCancel());

  return (
    <PickerModal title={title} onCancel={handleBack}>
      <View className="flex-row items-center justify-center gap-3 rounded-3xl bg-rose-tint p-3">
        <Decoration>
          <Picture source={Cake} size={48} />
        </Decoration>
        <Heading variant="title" color="rose">
          {hasMonth ? MONTH_NAMES[monthIndex] : 'Birthday'}
        </Heading>
      </View>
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
    </PickerModal>
  );
};

export default BirthdayPicker;
