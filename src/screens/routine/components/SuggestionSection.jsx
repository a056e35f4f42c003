import { useEditor } from '../../../components/form/useEditor';
import RoutineSuggestionRow from '../../../components/RoutineSuggestionRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useCurrentDate } from '../../../context/ClockContext';
import { useQuery } from '../../../hooks/useQuery';
import { loadRoutine } from '../../../queries/routine';

/** Adding a suggestion closes the editor, so only an untouched new form offers any. */
const SuggestionSection = () => {
  const { storedRecord, hasChanges, runBusyTask, closeEditor } = useEditor();
  const currentDate = useCurrentDate();
  const { data: routine } = useQuery(loadRoutine, { currentDate });

  if (storedRecord || hasChanges || !routine?.suggestions.length) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Or add a suggestion" />
      <RowGroup>
        {routine.suggestions.map(suggestion => (
          <RoutineSuggestionRow
            key={suggestion.category}
            suggestion={suggestion}
            runTask={runBusyTask}
            onAdded={closeEditor}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default SuggestionSection;
