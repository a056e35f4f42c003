import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const Privacy = () => <Screen header={<ScreenHeader title="Privacy" />} />;

export default Privacy;
