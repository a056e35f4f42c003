import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const EmergencyCard = () => (
  <Screen header={<ScreenHeader title="Emergency card" />} />
);

export default EmergencyCard;
