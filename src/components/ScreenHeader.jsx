import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { View } from 'react-native';
import AppText from './AppText';
import BackHeader from './BackHeader';
import Heading from './Heading';

/** A large title on the first screen of a stack, and a `BackHeader` above it. */
const ScreenHeader = ({ title, subtitle }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstScreen = useNavigationState(
    state => state.routes[0].key === route.key,
  );

  return (
    <View className={isFirstScreen ? '' : 'gap-2'}>
      {isFirstScreen ? (
        <Heading variant="title">{title}</Heading>
      ) : (
        <BackHeader title={title} onBack={navigation.goBack} />
      )}
      {subtitle && (
        <AppText variant="paragraph" color="foreground-muted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
};

export default ScreenHeader;
