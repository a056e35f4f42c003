import { saveEmergencyCard } from '../../src/operations/emergencyCard';
import { describeWriteFaults } from './describeWriteFaults';

describeWriteFaults({
  'saving the emergency card': saveEmergencyCard({
    name: 'Helen Diaz',
    birthDate: '1944-05-02',
    allergies: 'Latex',
    conditions: '',
    doctor: '',
    address: '',
  }),
});
