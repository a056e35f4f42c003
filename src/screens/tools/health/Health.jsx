import Pill from 'fluentui-emoji/icons/flat/pill.svg';
import Calendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import AppointmentCard from '../../../components/AppointmentCard';
import DetailText from '../../../components/DetailText';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import ScreenHeader from '../../../components/ScreenHeader';
import { ROUTES } from '../../../constants/routes';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { listAppointments } from '../../../database/appointments';
import { listMedications } from '../../../database/medications';
import { orderAppointments } from '../../../domain/appointments';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { getDatePart } from '../../../utils/dates';
import MedicationCard from '../medications/MedicationCard';
import HealthSectionHeader from './HealthSectionHeader';

const SECTIONS = {
  medication: {
    title: 'Medications',
    addLabel: 'Add a medication',
    emptyMessage: 'No medications yet. Add any that you take.',
    picture: Pill,
    accent: 'rose',
    editorRoute: ROUTES.MEDICATION_EDITOR,
  },
  appointment: {
    title: 'Appointments',
    addLabel: 'Add an appointment',
    emptyMessage: 'No appointments yet. Add your next visit.',
    picture: Calendar,
    accent: 'blue',
    editorRoute: ROUTES.APPOINTMENT_EDITOR,
  },
};

const loadHealth = async (transaction, page) => ({
  medications: await listMedications(transaction),
  appointments: await listAppointments(transaction, page),
});

const createSectionItems = (type, records) => [
  {
    type: 'header',
    id: type,
    section: SECTIONS[type],
    isEmpty: records.length === 0,
  },
  ...records.map(record => ({ type, id: record.id, record })),
];

const getItemType = item => item.type;

const Health = ({ navigation }) => {
  const currentDateTime = useCurrentDateTime();
  const { data, error, retry, loadMore } = usePagedQuery(loadHealth, {
    currentDate: getDatePart(currentDateTime),
  });
  const items = data
    ? [
        ...createSectionItems('medication', data.medications),
        ...createSectionItems(
          'appointment',
          orderAppointments(data.appointments, currentDateTime),
        ),
      ]
    : [];

  const renderItem = ({ type, record, section, isEmpty }) => {
    if (type === 'header') {
      return (
        <HealthSectionHeader
          section={section}
          isEmpty={isEmpty}
          onAdd={() => navigation.navigate(section.editorRoute)}
        />
      );
    }
    return type === 'medication' ? (
      <MedicationCard medication={record} />
    ) : (
      <AppointmentCard appointment={record} />
    );
  };

  return (
    <ListScreen
      header={<ScreenHeader title="Health" />}
      listHeader={
        error ? (
          <QueryError onRetry={retry} />
        ) : (
          <DetailText>These lists do not ring or remind you.</DetailText>
        )
      }
      items={items}
      onEndReached={() => loadMore(data?.appointments.length ?? 0)}
      getItemType={getItemType}
      renderItem={renderItem}
    />
  );
};

export default Health;
