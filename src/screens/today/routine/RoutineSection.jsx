import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDate } from '../../../context/ClockContext';
import { useConfirmDialog } from '../../../hooks/useConfirmDialog';
import ActionSection from '../components/ActionSection';
import RoutineList from './RoutineList';

const RoutineSection = ({ routine }) => {
  const navigation = useNavigation();
  const { textScale } = useAppearance();
  const currentDate = useCurrentDate();
  // The dialog is outside the list, which remounts at midnight.
  const [dialog, openDialog] = useConfirmDialog();

  return (
    <ActionSection
      title="Daily routine"
      buttonProps={{
        label: 'Add item',
        // With larger text, the icon would push the button below the heading.
        icon: textScale > 1 ? undefined : faPlus,
        onPress: () => navigation.navigate(ROUTES.ROUTINE_ITEM_EDITOR),
      }}
    >
      {/* Until the reload on a new date, `routine` has an earlier day's ticks. */}
      {routine.date === currentDate && (
        <RoutineList
          key={currentDate}
          routine={routine}
          openDialog={openDialog}
        />
      )}
      {dialog}
    </ActionSection>
  );
};

export default RoutineSection;
