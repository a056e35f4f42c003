import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';

const ObjectEditor = () => (
  <RecordEditor table="objectPlaces">
    <TextField name="item" label="Item" hint="For example, reading glasses" />
    <TextField
      name="location"
      label="Usual location"
      hint="For example, bedside table"
    />
  </RecordEditor>
);

export default ObjectEditor;
