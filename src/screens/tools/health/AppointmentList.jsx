import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import AppointmentCard from '../../../components/AppointmentCard';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { useCurrentDate } from '../../../context/ClockContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { loadAppointments } from '../../../queries/appointments';

const createGroupItems = ({ title, appointments }) =>
  appointments.length > 0
    ? [
        { type: 'heading', id: title, title },
        ...appointments.map(record => ({ type: 'appointment', ...record })),
      ]
    : [];

const createItems = ({ weeks, pastAppointments }) => [
  ...weeks.flatMap(createGroupItems),
  {
    type: 'note',
    id: 'note',
    text:
      weeks.length > 0
        ? 'This list does not ring or remind you.'
        : 'No appointments are coming up.',
  },
  ...createGroupItems({
    title: 'Past appointments',
    appointments: pastAppointments,
  }),
];

const getItemType = item => item.type;

/** The appointments by week, then the past ones. `listHeader` precedes them. */
const AppointmentList = ({ header, listHeader }) => {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { data, error, retry, loadMore } = usePagedQuery(loadAppointments, {
    currentDate,
  });
  const isEmpty =
    data?.weeks.length === 0 && data.pastAppointments.length === 0;

  const openEditor = id =>
    navigation.navigate(ROUTES.APPOINTMENT_EDITOR, { id });

  const renderItem = item => {
    switch (item.type) {
      case 'heading':
        return <SectionHeader title={item.title} />;
      case 'note':
        return <DetailText>{item.text}</DetailText>;
      default:
        return (
          <AppointmentCard
            appointment={item}
            onPress={() => openEditor(item.id)}
          />
        );
    }
  };

  const addButton = (
    <Button
      label="Add"
      accessibilityLabel="Add an appointment"
      icon={faPlus}
      onPress={() => openEditor()}
    />
  );

  if (!data || isEmpty) {
    return (
      <Screen header={header}>
        {listHeader}
        {error && <QueryError onRetry={retry} />}
        {isEmpty && (
          <EmptyState
            picture={TOOLS.health.picture}
            accent={TOOLS.health.accent}
            message="No appointments yet. Add your next visit."
          >
            {addButton}
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      listHeader={listHeader}
      footer={addButton}
      items={createItems(data)}
      getItemType={getItemType}
      renderItem={renderItem}
      onEndReached={() => loadMore(data.pastAppointments.length)}
    />
  );
};

export default AppointmentList;
