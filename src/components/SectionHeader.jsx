import { View } from 'react-native';
import DetailText from './DetailText';
import Heading from './Heading';

/** A section heading. `action` is a small button that wraps below it if needed. */
const SectionHeader = ({ title, detail, action }) => (
  <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
    <View className="max-w-full">
      <Heading>{title}</Heading>
      {detail && <DetailText>{detail}</DetailText>}
    </View>
    {action}
  </View>
);

export default SectionHeader;
