import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import StartsAtField from './StartsAtField';

const AppointmentEditor = () => (
  <RecordEditor table="appointments">
    <TextField name="title" label="Title" hint="For example, eye check" />
    <StartsAtField />
    <TextField name="place" label="Place" isOptional autoCapitalize="words" />
    <TextField name="notes" label="Notes" isOptional multiline />
  </RecordEditor>
);

export default AppointmentEditor;
