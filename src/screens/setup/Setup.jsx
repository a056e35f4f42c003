import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const Setup = () => <Screen header={<ScreenHeader title="Make it yours" />} />;

export default Setup;
