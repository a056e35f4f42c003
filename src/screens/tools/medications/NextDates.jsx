import { useFormState } from 'react-final-form';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { useCurrentDate } from '../../../context/ClockContext';
import { parseFormValues } from '../../../domain/records/formValues';
import { hasScheduledDates } from '../../../domain/schedule';
import { formatNextDates } from './formatNextDates';
import { MEDICATION_FORM_FIELDS } from './medicationForm';

/** Shows the next dates once the form holds a complete schedule. */
const NextDates = () => {
  const { values } = useFormState({ subscription: { values: true } });
  const currentDate = useCurrentDate();
  const { record: schedule, errors } = parseFormValues(
    MEDICATION_FORM_FIELDS,
    values,
  );

  return (
    Object.keys(errors).length === 0 &&
    hasScheduledDates(schedule) && (
      <View className="rounded-3xl bg-blue-tint px-4 py-2.5">
        <AppText weight="bold" color="blue">
          {formatNextDates(schedule, currentDate)}
        </AppText>
      </View>
    )
  );
};

export default NextDates;
