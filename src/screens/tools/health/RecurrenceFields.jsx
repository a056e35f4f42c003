import DetailText from '../../../components/DetailText';
import FieldFrame from '../../../components/form/FieldFrame';
import { useEditor } from '../../../components/form/useEditor';
import { useFormField } from '../../../components/form/useFormField';
import TwoColumnChoice from '../../../components/TwoColumnChoice';
import VisitCountField from './VisitCountField';

const LABEL = 'How often?';
const OPTIONS = [
  { value: 'once', label: 'Just once' },
  { value: 'weekly', label: 'Every week' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'monthly', label: 'Every month' },
];

/** Lets an appointment start a series, unless it already belongs to one. */
const RecurrenceFields = () => {
  const { storedRecord } = useEditor();
  const { value, setValue, error } = useFormField('recurrence');

  if (storedRecord?.seriesId) {
    return (
      <DetailText>
        This appointment repeats. A change here is for this visit only.
      </DetailText>
    );
  }
  return (
    <>
      <FieldFrame name="recurrence" label={LABEL} error={error}>
        <TwoColumnChoice
          label={LABEL}
          options={OPTIONS}
          value={value}
          onChange={setValue}
        />
      </FieldFrame>
      {value !== 'once' && <VisitCountField recurrence={value} />}
    </>
  );
};

export default RecurrenceFields;
