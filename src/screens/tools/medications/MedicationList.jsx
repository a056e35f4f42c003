import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { isFinishedMedication } from '../../../domain/schedule';
import { useQuery } from '../../../hooks/useQuery';
import { loadMedicationList } from '../../../queries/doses';
import HealthList from '../health/HealthList';
import MedicationCard from './MedicationCard';

const EMPTY_STATE = {
  picture: TOOLS.health.picture,
  message: 'No medications yet. Add yours to check them off each day.',
};

const FINISHED_HEADING = { type: 'heading', id: 'finished' };

const createItems = (medications, currentDateTime) => {
  const items = medications.map(medication => ({
    type: 'medication',
    id: medication.id,
    medication,
    isFinished: isFinishedMedication(medication, currentDateTime),
  }));
  const currentItems = items.filter(item => !item.isFinished);
  const finishedItems = items.filter(item => item.isFinished);
  return finishedItems.length > 0
    ? [...currentItems, FINISHED_HEADING, ...finishedItems]
    : currentItems;
};

const renderItem = ({ type, medication, isFinished }) =>
  type === 'heading' ? (
    <SectionHeader title="Finished" />
  ) : (
    <MedicationCard medication={medication} isFinished={isFinished} />
  );

const MedicationList = () => {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  const query = useQuery(loadMedicationList);
  const { medications = [], hasTicks = false } = query.data ?? {};
  const historyButton = (
    <Button
      label="History"
      icon={faClockRotateLeft}
      variant="tinted"
      onPress={() => navigation.navigate(ROUTES.DOSE_HISTORY)}
    />
  );

  return (
    <HealthList
      section="medications"
      query={query}
      items={createItems(medications, currentDateTime)}
      hint="This app does not ring for medications."
      emptyState={EMPTY_STATE}
      listFooter={(medications.length > 0 || hasTicks) && historyButton}
      addLabel="Add a medication"
      renderItem={renderItem}
      onAdd={() => navigation.navigate(ROUTES.MEDICATION_EDITOR)}
    />
  );
};

export default MedicationList;
