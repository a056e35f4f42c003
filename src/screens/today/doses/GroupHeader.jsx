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
      <Heading variant="label" className="flex-1">
        {title}
      </Heading>
      {isNow && (
        // The negative margin keeps the header's height when a tick removes this.
        <View className="-my-1 rounded-full bg-amber-tint px-3.5 py-1">
          <AppText variant="caption" weight="bold" color="amber">
            Now
          </AppText>
        </View>
      )}
    </View>
  );
};

export default GroupHeader;
