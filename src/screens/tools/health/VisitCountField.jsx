import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ChoiceGroup from '../../../components/ChoiceGroup';
import TextField from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { useCurrentDate } from '../../../context/ClockContext';
import {
  listVisitTimes,
  MAX_VISIT_COUNT,
  parseVisitCount,
} from '../../../domain/appointmentSeries';
import {
  formatFullDate,
  getDatePart,
  isLocalDateTime,
} from '../../../utils/dates';
import DatePreview from './DatePreview';

const LABEL = 'How many visits in all?';
const COMMON_COUNTS = ['4', '6', '8', '12'].map(value => ({
  value,
  label: value,
  accessibilityLabel: `${value} visits`,
}));

/** The length of a series, typed or chosen, and the date on which it ends. */
const VisitCountField = ({ recurrence }) => {
  const currentDate = useCurrentDate();
  const { value: text, setValue } = useFormField('visitCount');
  const { value: startsAt } = useFormField('startsAt');
  const { value: visitCount } = parseVisitCount(text);
  const lastStartsAt =
    visitCount &&
    isLocalDateTime(startsAt) &&
    listVisitTimes({ startsAt, recurrence, visitCount }).at(-1);

  return (
    <View className="gap-2">
      <AppText weight="bold">{LABEL}</AppText>
      <ChoiceGroup
        label={LABEL}
        options={COMMON_COUNTS}
        value={text}
        minColumnWidth={54}
        onChange={setValue}
      />
      <TextField
        name="visitCount"
        label={`Or type a number up to ${MAX_VISIT_COUNT}`}
        inputMode="numeric"
      />
      {lastStartsAt && (
        <DatePreview
          text={`Final visit: ${formatFullDate(getDatePart(lastStartsAt), currentDate)}`}
        />
      )}
    </View>
  );
};

export default VisitCountField;
