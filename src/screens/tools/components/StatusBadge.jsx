import { View } from 'react-native';
import AppText from '../../../components/AppText';

/** Marks a record as "Past" or "Finished". An empty `status` renders nothing. */
const StatusBadge = ({ status }) =>
  status !== '' && (
    <View className="self-start rounded-full border border-amber bg-amber-tint px-3 py-0.5">
      <AppText variant="detail" weight="bold" color="amber">
        {status}
      </AppText>
    </View>
  );

export default StatusBadge;
