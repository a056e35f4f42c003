import RecordEditor from '../../../components/form/RecordEditor';
import SwitchField from '../../../components/form/SwitchField';
import TextField from '../../../components/form/TextField';
import { findMedication } from '../../../database/medications';
import { MEDICATION_RULES } from '../../../domain/recordRules';
import {
  deleteMedication,
  saveMedication,
} from '../../../operations/medications';
import TimesField from './TimesField';

// `showOnToday` starts off, because a weekly medicine must never look daily.
const EMPTY_MEDICATION = {
  name: '',
  dose: '',
  times: [],
  notes: '',
  showOnToday: false,
};

const MedicationEditor = () => (
  <RecordEditor
    addTitle="Add a medication"
    editTitle="Edit medication"
    deleteLabel="Delete this medication"
    nameField="name"
    emptyRecord={EMPTY_MEDICATION}
    rules={MEDICATION_RULES}
    findRecord={findMedication}
    saveOperation={saveMedication}
    deleteOperation={deleteMedication}
  >
    <TextField name="name" label="Name" autoCorrect={false} />
    <TextField
      name="dose"
      label="Dose"
      isOptional
      autoCapitalize="none"
      autoCorrect={false}
    />
    <TimesField />
    <SwitchField
      name="showOnToday"
      title="I take this every day. Show it on Today"
    />
    <TextField name="notes" label="Notes" isOptional multiline />
  </RecordEditor>
);

export default MedicationEditor;
