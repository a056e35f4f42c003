import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';

const RecordView = () => <Screen header={<ScreenHeader title="Record" />} />;

export default RecordView;
