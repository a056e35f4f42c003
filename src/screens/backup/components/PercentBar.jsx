import { View } from 'react-native';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';

const PercentBar = ({ label, percent }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
    className="items-center gap-2"
  >
    <ProgressBar fraction={percent / 100} height={18} />
    <AppText weight="bold" color="primary">{`${percent}%`}</AppText>
  </View>
);

export default PercentBar;
