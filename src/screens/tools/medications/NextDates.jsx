import { useFormState } from 'react-final-form';
import { useCurrentDate } from '../../../context/ClockContext';
import { formatNextDates } from '../../../domain/formatNextDates';
import { MEDICATION_FORM_FIELDS } from '../../../domain/medicationForm';
import { parseFormValues } from '../../../domain/records/formValues';
import { hasScheduledDates } from '../../../domain/schedule';
import DatePreview from '../health/DatePreview';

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
      <DatePreview text={formatNextDates(schedule, currentDate)} />
    )
  );
};

export default NextDates;
