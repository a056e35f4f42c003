import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const DoseHistory = () => <Screen header={<ScreenHeader title="History" />} />;

export default DoseHistory;
