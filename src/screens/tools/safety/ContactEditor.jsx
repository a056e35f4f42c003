import PhotoField from '../../../components/form/PhotoField';
import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { listContactWarnings } from '../../../domain/contacts';

const findSaveWarnings = (transaction, options) => listContactWarnings(options);

const ContactEditor = () => (
  <RecordEditor table="emergencyContacts" findSaveWarnings={findSaveWarnings}>
    <TextField
      name="name"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
    />
    <TextField name="relationship" label="Relationship" isOptional />
    <TextField name="phone" label="Phone number" inputMode="tel" />
    <PhotoField />
  </RecordEditor>
);

export default ContactEditor;
