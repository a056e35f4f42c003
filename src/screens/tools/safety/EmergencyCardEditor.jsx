import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const EmergencyCardEditor = () => (
  <Screen header={<ScreenHeader title="Emergency card" />} />
);

export default EmergencyCardEditor;
