import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { saveMedication } from '../../../operations/medications';
import TimesField from './TimesField';

const MedicationEditor = () => (
  <RecordEditor table="medications" saveOperation={saveMedication}>
    <TextField name="name" label="Name" autoCorrect={false} />
    <TextField
      name="dose"
      label="Dose"
      isOptional
      autoCapitalize="none"
      autoCorrect={false}
    />
    <TimesField />

    <TextField name="notes" label="Notes" isOptional multiline />
  </RecordEditor>
);

export default MedicationEditor;
