import RecordEditor from '../../components/form/RecordEditor';
import TextField from '../../components/form/TextField';
import SectionHeader from '../../components/SectionHeader';
import { findRoutineItem } from '../../database/routineItems';
import { ROUTINE_ITEM_RULES } from '../../domain/recordRules';
import { useQuery } from '../../hooks/useQuery';
import {
  loadChecklist,
  removeRoutineItem,
  saveRoutineItem,
} from '../../operations/routine';
import CategoryField from './components/CategoryField';
import SuggestionList from './components/SuggestionList';

const EMPTY_ITEM = { label: '', category: 'other' };

const RoutineItemEditor = ({ navigation, route }) => {
  const { data: checklist } = useQuery(loadChecklist);
  const hasSuggestions = !route.params?.id && checklist?.suggestions.length > 0;

  return (
    <RecordEditor
      addTitle="Add an item"
      editTitle="Edit item"
      deleteLabel="Delete this item"
      nameField="label"
      emptyRecord={EMPTY_ITEM}
      rules={ROUTINE_ITEM_RULES}
      findRecord={findRoutineItem}
      saveOperation={saveRoutineItem}
      deleteOperation={removeRoutineItem}
    >
      <TextField name="label" label="What to do each day" />
      <CategoryField />
      {hasSuggestions && (
        <>
          <SectionHeader title="Or add a suggestion" />
          <SuggestionList
            suggestions={checklist.suggestions}
            onAdded={() => navigation.isFocused() && navigation.goBack()}
          />
        </>
      )}
    </RecordEditor>
  );
};

export default RoutineItemEditor;
