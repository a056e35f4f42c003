import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { findObjectPlace } from '../../../database/objectPlaces';
import { OBJECT_PLACE_RULES } from '../../../domain/recordRules';
import {
  deleteObjectPlace,
  saveObjectPlace,
} from '../../../operations/objectPlaces';

const EMPTY_OBJECT_PLACE = { item: '', location: '' };

const ObjectEditor = () => (
  <RecordEditor
    addTitle="Add an object"
    editTitle="Edit object"
    deleteLabel="Delete this object"
    nameField="item"
    emptyRecord={EMPTY_OBJECT_PLACE}
    rules={OBJECT_PLACE_RULES}
    findRecord={findObjectPlace}
    saveOperation={saveObjectPlace}
    deleteOperation={deleteObjectPlace}
  >
    <TextField name="item" label="Item" hint="For example, reading glasses" />
    <TextField
      name="location"
      label="Usual location"
      hint="For example, bedside table"
    />
  </RecordEditor>
);

export default ObjectEditor;
