import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';

const ContactEditor = () => (
  <RecordEditor table="emergencyContacts">
    <TextField
      name="name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
    />
    <TextField name="relationship" label="Relationship" isOptional />
    <TextField name="phone" label="Phone number" inputMode="tel" />
  </RecordEditor>
);

export default ContactEditor;
