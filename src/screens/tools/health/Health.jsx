import MedicationList from '../medications/MedicationList';
import AppointmentList from './AppointmentList';

const Health = ({ route }) =>
  route.params?.section === 'appointments' ? (
    <AppointmentList />
  ) : (
    <MedicationList />
  );

export default Health;
