import PhotoField from '../../../components/form/PhotoField';
import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import {
  getMedicationFormValues,
  MEDICATION_FORM_FIELDS,
} from '../../../domain/medicationForm';
import { saveMedication } from '../../../operations/medications';
import { findOverlapWarnings } from '../../../queries/overlapWarnings';
import DifferentDoseButton from './DifferentDoseButton';
import ReplacementField from './ReplacementField';
import ScheduleFields from './ScheduleFields';

const MedicationEditor = ({ route }) => {
  const otherDose = route.params?.initialValues?.otherDose;

  return (
    <RecordEditor
      table="medications"
      title={otherDose && 'A different dose'}
      formFields={MEDICATION_FORM_FIELDS}
      getFormValues={getMedicationFormValues}
      findSaveWarnings={findOverlapWarnings}
      saveOperation={saveMedication}
      deleteMessage="What you checked off stays in History."
    >
      <TextField name="name" label="Name" autoCorrect={false} />
      <TextField
        name="dose"
        label="Dose"
        hint={'Such as 500\u00A0mg or 2\u00A0tablets'}
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
      />
      {otherDose && <ReplacementField otherDose={otherDose} />}
      <ScheduleFields otherDose={otherDose} />
      <TextField name="notes" label="Notes" isOptional multiline />
      <PhotoField hint="The pill or its box" />
      <DifferentDoseButton />
    </RecordEditor>
  );
};

export default MedicationEditor;
