import { useForm, useFormState } from 'react-final-form';
import Button from '../../../components/Button';
import TextField from '../../../components/form/TextField';
import DateField from './DateField';
import FrequencyField from './FrequencyField';
import { isReplacement, isStartDateRequired } from './medicationForm';
import NextDates from './NextDates';
import TimesField from './TimesField';
import WeekdaysField from './WeekdaysField';

/** "How often?" and the fields that its answer needs. */
const ScheduleFields = () => {
  const form = useForm();
  const { values } = useFormState({ subscription: { values: true } });
  const { frequency } = values;

  const handleClear = () => {
    form.change('frequency', null);
    form.change('times', []);
  };

  return (
    <>
      <FrequencyField />
      {frequency === 'weekly' && <WeekdaysField />}
      {frequency === 'interval' && (
        <TextField
          name="intervalDays"
          label="Every how many days?"
          hint="2 means every other day"
          inputMode="numeric"
        />
      )}
      {frequency !== 'asNeeded' && <TimesField />}
      <DateField
        name="startDate"
        label="First day"
        hint={
          isReplacement(values) &&
          `${values.otherDose.dose || 'The other dose'} ends before this day.`
        }
        isOptional={!isStartDateRequired(values)}
      />
      <DateField
        name="endDate"
        label="Last day"
        defaultDate={values.startDate}
        isOptional
      />
      <NextDates values={values} />
      {frequency && (
        <Button
          label="Clear the days and times"
          variant="link"
          isSmall
          onPress={handleClear}
        />
      )}
    </>
  );
};

export default ScheduleFields;
