import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';

const FieldError = ({ message }) => (
  <View className="flex-row items-center gap-2">
    <Icon icon={faCircleExclamation} color="danger" size={24} />
    <AppText weight="semibold" color="danger" className="flex-1">
      {message}
    </AppText>
  </View>
);

export default FieldError;
