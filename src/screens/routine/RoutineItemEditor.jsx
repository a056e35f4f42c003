import RecordEditor from '../../components/form/RecordEditor';
import TextField from '../../components/form/TextField';
import CategoryField from './components/CategoryField';
import SuggestionSection from './components/SuggestionSection';

const RoutineItemEditor = () => (
  <RecordEditor table="routineItems">
    <TextField name="label" label="What to do each day" />
    <CategoryField />
    <SuggestionSection />
  </RecordEditor>
);

export default RoutineItemEditor;
