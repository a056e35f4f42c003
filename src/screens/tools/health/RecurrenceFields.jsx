import DetailText from '../../../components/DetailText';
import ChoiceField from '../../../components/form/ChoiceField';
import { useEditor } from '../../../components/form/useEditor';
import { useFormField } from '../../../components/form/useFormField';
import VisitCountField from './VisitCountField';

const OPTIONS = [
  { value: 'once', label: 'Just once' },
  { value: 'weekly', label: 'Every week' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'monthly', label: 'Every month' },
];

/** Lets an appointment start a series, unless it already belongs to one. */
const RecurrenceFields = () => {
  const { storedRecord } = useEditor();
  const { value } = useFormField('recurrence');

  if (storedRecord?.seriesId) {
    return (
      <DetailText>
        This appointment repeats. A change here is for this visit only.
      </DetailText>
    );
  }
  return (
    <>
      <ChoiceField name="recurrence" label="How often?" options={OPTIONS} />
      {value !== 'once' && <VisitCountField recurrence={value} />}
    </>
  );
};

export default RecurrenceFields;
