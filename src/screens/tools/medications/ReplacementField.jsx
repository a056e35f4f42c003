import { useForm } from 'react-final-form';
import ChoiceGroup from '../../../components/ChoiceGroup';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import { useCurrentDate } from '../../../context/ClockContext';
import { getScheduleValues } from '../../../domain/medicationForm';
import {
  insertNoBreakSpaces,
  createReplacementSchedule,
} from '../../../domain/medications';
import { changeFormValues } from './changeFormValues';

const LABEL = 'This dose is';

/** Asks whether the new record replaces `otherDose`. If so, it starts with that schedule. */
const ReplacementField = ({ otherDose }) => {
  const form = useForm();
  const currentDate = useCurrentDate();
  const { value, setValue, error } = useFormField('replacedId');
  const otherAmount = insertNoBreakSpaces(otherDose.dose) || 'the other dose';

  const handleChange = replacedId => {
    const { frequency, times, startDate } = form.getState().values;
    // The id marks each time as stored, so that its tick follows a change.
    const defaults = getScheduleValues({
      ...createReplacementSchedule(otherDose, currentDate),
      id: otherDose.id,
    });
    setValue(replacedId);
    if (replacedId) {
      changeFormValues(form, {
        ...(frequency === null && times.length === 0 ? defaults : {}),
        startDate: startDate ?? defaults.startDate,
      });
    } else if (value === otherDose.id && startDate === defaults.startDate) {
      form.change('startDate', null);
    }
  };

  return (
    <FieldFrame name="replacedId" label={LABEL} error={error}>
      <ChoiceGroup
        label={LABEL}
        options={[
          { value: otherDose.id, label: `Instead of ${otherAmount}` },
          { value: null, label: `As well as ${otherAmount}` },
        ]}
        value={value}
        minColumnWidth={280}
        onChange={handleChange}
      />
    </FieldFrame>
  );
};

export default ReplacementField;
