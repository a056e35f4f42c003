import { useNavigation } from '@react-navigation/native';
import Calendar from '../../../../assets/images/tools/appointments.svg';
import AppointmentCard from '../../../components/AppointmentCard';
import DetailText from '../../../components/DetailText';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { useCurrentDate } from '../../../context/ClockContext';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { loadAppointments } from '../../../queries/appointments';
import HealthList from './HealthList';

const EMPTY_STATE = {
  picture: Calendar,
  message: 'No appointments yet. Add your next visit.',
};

const NO_UPCOMING_NOTE = { type: 'note', id: 'note' };

const createGroupItems = ({ title, appointments }) =>
  appointments.length > 0
    ? [
        { type: 'heading', id: title, title },
        ...appointments.map(record => ({ type: 'appointment', ...record })),
      ]
    : [];

const createItems = (weeks, pastAppointments) => [
  ...(weeks.length > 0 ? weeks.flatMap(createGroupItems) : [NO_UPCOMING_NOTE]),
  ...createGroupItems({
    title: 'Past appointments',
    appointments: pastAppointments,
  }),
];

/** The appointments by week, then the past ones. */
const AppointmentList = () => {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const query = usePagedQuery(loadAppointments, { currentDate });
  const { weeks = [], pastAppointments = [] } = query.data ?? {};
  const isEmpty = weeks.length + pastAppointments.length === 0;

  const openEditor = id =>
    navigation.navigate(ROUTES.APPOINTMENT_EDITOR, { id });

  const renderItem = item => {
    switch (item.type) {
      case 'heading':
        return <SectionHeader title={item.title} />;
      case 'note':
        return <DetailText>No appointments are coming up.</DetailText>;
      default:
        return (
          <AppointmentCard
            appointment={item}
            onPress={() => openEditor(item.id)}
          />
        );
    }
  };

  return (
    <HealthList
      section="appointments"
      query={query}
      items={isEmpty ? [] : createItems(weeks, pastAppointments)}
      hint="This app does not ring for appointments."
      emptyState={EMPTY_STATE}
      addLabel="Add an appointment"
      renderItem={renderItem}
      onAdd={() => openEditor()}
      onEndReached={() => query.loadMore(pastAppointments.length)}
    />
  );
};

export default AppointmentList;
