import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { findContact } from '../../../database/emergencyContacts';
import { EMERGENCY_CONTACT_RULES } from '../../../domain/recordRules';
import { deleteContact, saveContact } from '../../../operations/contacts';

const EMPTY_CONTACT = { name: '', relationship: '', phone: '' };

const ContactEditor = () => (
  <RecordEditor
    addTitle="Add a contact"
    editTitle="Edit contact"
    deleteLabel="Delete this contact"
    nameField="name"
    emptyRecord={EMPTY_CONTACT}
    rules={EMERGENCY_CONTACT_RULES}
    findRecord={findContact}
    saveOperation={saveContact}
    deleteOperation={deleteContact}
  >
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
