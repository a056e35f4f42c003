import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import EmptyState from '../../../components/EmptyState';
import LinkRow from '../../../components/LinkRow';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { isFinishedMedication } from '../../../domain/schedule';
import { useQuery } from '../../../hooks/useQuery';
import { loadMedicationList } from '../../../queries/doses';
import MedicationCard from './MedicationCard';

const NO_ALARM_MESSAGE = 'This app does not ring for medications.';
const FINISHED_HEADING = { type: 'heading', id: 'finished' };

const HISTORY_LINK = (
  <Card>
    <LinkRow
      title="History"
      detail="What was checked off"
      icon={faClockRotateLeft}
      route={ROUTES.DOSE_HISTORY}
    />
  </Card>
);

const getItemType = item => item.type;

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

/** The Medications section of Health. `listHeader` scrolls with the list. */
const MedicationList = ({ header, listHeader }) => {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  const { data, error, retry } = useQuery(loadMedicationList);
  const addButton = (
    <Button
      label="Add"
      accessibilityLabel="Add a medication"
      icon={faPlus}
      onPress={() => navigation.navigate(ROUTES.MEDICATION_EDITOR)}
    />
  );

  if (!data?.medications.length) {
    return (
      <Screen header={header}>
        {listHeader}
        {error && <QueryError onRetry={retry} />}
        {data && (
          <EmptyState
            picture={TOOLS.health.picture}
            accent={TOOLS.health.accent}
            message={`No medications yet. Add yours to check them off each day. ${NO_ALARM_MESSAGE}`}
          >
            {addButton}
          </EmptyState>
        )}
        {data?.hasTicks && HISTORY_LINK}
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      footer={addButton}
      listHeader={
        <>
          {listHeader}
          <DetailText>{NO_ALARM_MESSAGE}</DetailText>
        </>
      }
      listFooter={HISTORY_LINK}
      items={createItems(data.medications, currentDateTime)}
      getItemType={getItemType}
      renderItem={renderItem}
    />
  );
};

export default MedicationList;
