import { useNavigation } from '@react-navigation/native';
import AppointmentCard from '../../../components/AppointmentCard';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { listUpcomingEvents } from '../../../domain/upcomingEvents';
import BirthdayCard from './BirthdayCard';

const UpcomingSection = ({ upcomingRecords }) => {
  const navigation = useNavigation();
  const events = listUpcomingEvents(upcomingRecords, useCurrentDateTime());

  const openRecord = (table, id) =>
    navigation.navigate(ROUTES.RECORD_VIEW, { table, id });

  const renderEvent = ({ appointment, date, person }) =>
    appointment ? (
      <AppointmentCard
        key={appointment.id}
        appointment={appointment}
        onPress={() => openRecord('appointments', appointment.id)}
      />
    ) : (
      <BirthdayCard
        key={person.id}
        person={person}
        date={date}
        onPress={() => openRecord('people', person.id)}
      />
    );

  return (
    events.length > 0 && (
      <>
        <SectionHeader title="Coming up" />
        {events.map(renderEvent)}
      </>
    )
  );
};

export default UpcomingSection;
