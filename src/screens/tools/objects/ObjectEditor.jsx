import PhotoField from '../../../components/form/PhotoField';
import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { listUnsavedItems } from '../../../database/objectPlaces';
import { useQuery } from '../../../hooks/useQuery';
import TextSuggestions from '../components/TextSuggestions';

const COMMON_ITEMS = [
  'Glasses',
  'Keys',
  'Wallet',
  'Hearing aids',
  'Remote',
  'Purse',
  'Cane',
  'Charger',
  'Passport',
];
const MAX_SUGGESTION_COUNT = 5;

const ObjectEditor = () => {
  const { data: unsavedItems = [] } = useQuery(listUnsavedItems, {
    items: COMMON_ITEMS,
  });

  return (
    <RecordEditor table="objectPlaces">
      <TextField name="item" label="Item" />
      <TextSuggestions
        name="item"
        suggestions={unsavedItems.slice(0, MAX_SUGGESTION_COUNT)}
      />
      <TextField
        name="location"
        label="Usual location"
        hint="Such as the bedside table"
      />
      <PhotoField hint="Show it in its usual place." />
    </RecordEditor>
  );
};

export default ObjectEditor;
