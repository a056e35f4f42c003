import { View } from 'react-native';
import BackButton from './BackButton';
import Heading from './Heading';

/** "Back" beside a title. The title moves below it if both do not fit. */
const BackHeader = ({ title, titleRef, onBack }) => (
  <View className="flex-row flex-wrap items-center gap-x-3.5 gap-y-2">
    <BackButton onPress={onBack} />
    <Heading ref={titleRef}>{title}</Heading>
  </View>
);

export default BackHeader;
