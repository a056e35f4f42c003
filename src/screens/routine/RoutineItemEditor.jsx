import RecordEditor from '../../components/form/RecordEditor';
import TextField from '../../components/form/TextField';
import RoutineSuggestionList from '../../components/RoutineSuggestionList';
import SectionHeader from '../../components/SectionHeader';
import { useCurrentDate } from '../../context/ClockContext';
import { useQuery } from '../../hooks/useQuery';
import { loadRoutine } from '../../queries/routine';
import CategoryField from './components/CategoryField';

const RoutineItemEditor = ({ navigation, route }) => {
  const currentDate = useCurrentDate();
  const { data: routine } = useQuery(loadRoutine, { currentDate });
  const hasSuggestions = !route.params?.id && routine?.suggestions.length > 0;

  return (
    <RecordEditor table="routineItems">
      <TextField name="label" label="What to do each day" />
      <CategoryField />
      {hasSuggestions && (
        <>
          <SectionHeader title="Or add a suggestion" />
          <RoutineSuggestionList
            suggestions={routine.suggestions}
            onAdded={() => navigation.isFocused() && navigation.goBack()}
          />
        </>
      )}
    </RecordEditor>
  );
};

export default RoutineItemEditor;
