import { faEraser } from '@fortawesome/free-solid-svg-icons/faEraser';
import { useForm } from 'react-final-form';
import Button from '../../../components/Button';
import TextField from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import {
  getScheduleValues,
  isReplacement,
  isStartDateRequired,
} from '../../../domain/medicationForm';
import { useConfirmDialog } from '../../../hooks/useConfirmDialog';
import { changeFormValues } from './changeFormValues';
import DateField from './DateField';
import FrequencyField from './FrequencyField';
import NextDates from './NextDates';
import TimesField from './TimesField';
import WeekdaysField from './WeekdaysField';

/** "How often?" and the fields that its answer needs, the required ones first. */
const ScheduleFields = ({ otherDose }) => {
  const form = useForm();
  const [dialog, openDialog] = useConfirmDialog();
  const { value: frequency } = useFormField('frequency');
  const { value: replacedId } = useFormField('replacedId');
  const needsStartDate = isStartDateRequired({ frequency, replacedId });

  const handleClear = () =>
    openDialog({
      icon: faEraser,
      title: 'Clear the days and times?',
      message: 'Without them, this medication is not listed on Today.',
      cancelLabel: 'Keep them',
      confirmLabel: 'Clear',
      onConfirm: () => changeFormValues(form, getScheduleValues({})),
    });

  const startDateField = (
    <DateField
      name="startDate"
      label="First day"
      hint={
        isReplacement({ replacedId }) &&
        `${otherDose.dose || 'The other dose'} ends the day before`
      }
      isOptional={!needsStartDate}
    />
  );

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
      {needsStartDate && startDateField}
      {frequency !== 'asNeeded' && <TimesField />}
      <NextDates />
      {!needsStartDate && startDateField}
      <DateField name="endDate" label="Last day" isOptional />
      {frequency && (
        <Button
          label="Clear the days and times"
          variant="link"
          isSmall
          onPress={handleClear}
        />
      )}
      {dialog}
    </>
  );
};

export default ScheduleFields;
