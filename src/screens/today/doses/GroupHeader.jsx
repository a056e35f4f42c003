import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import Icon from '../../../components/Icon';
import { useAppearance } from '../../../context/AppearanceContext';

const GroupHeader = ({ icon, title, isNow = false }) => {
  const { isCompact } = useAppearance();

  return (
    <View className="min-h-14 flex-row items-center gap-2.5 px-4 py-2">
      {!isCompact && <Icon icon={icon} color="foreground-muted" />}
      <Heading variant="body" maxScale={1.7} className="flex-1">
        {title}
      </Heading>
      {isNow && (
        // The negative margin keeps the header's height when a tick removes this.
        <View className="-my-1 rounded-full bg-amber-tint px-3.5 py-1">
          <AppText variant="detail" weight="bold" color="amber" maxScale={1.4}>
            Now
          </AppText>
        </View>
      )}
    </View>
  );
};

export default GroupHeader;
