import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';

const Garden = () => <Screen header={<ScreenHeader title="Your garden" />} />;

export default Garden;
