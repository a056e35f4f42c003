import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { findAppointment } from '../../../database/appointments';
import { APPOINTMENT_RULES } from '../../../domain/recordRules';
import {
  deleteAppointment,
  saveAppointment,
} from '../../../operations/appointments';
import StartsAtField from './StartsAtField';

const EMPTY_APPOINTMENT = { title: '', startsAt: '', place: '', notes: '' };

const AppointmentEditor = () => (
  <RecordEditor
    addTitle="Add appointment"
    editTitle="Edit appointment"
    deleteLabel="Delete this appointment"
    nameField="title"
    emptyRecord={EMPTY_APPOINTMENT}
    rules={APPOINTMENT_RULES}
    findRecord={findAppointment}
    saveOperation={saveAppointment}
    deleteOperation={deleteAppointment}
  >
    <TextField name="title" label="Title" hint="For example, eye check" />
    <StartsAtField />
    <TextField name="place" label="Place" isOptional autoCapitalize="words" />
    <TextField name="notes" label="Notes" isOptional multiline />
  </RecordEditor>
);

export default AppointmentEditor;
