import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';

/** An announced message within a screen, above the actions in `children`. */
const InlineNotice = ({ message, children, ref }) => {
  useAnnouncement(message);

  return (
    <View
      ref={ref}
      className="gap-3 rounded-3xl border-2 border-amber bg-amber-tint p-4"
    >
      <AppText weight="bold" color="amber">
        {message}
      </AppText>
      {children}
    </View>
  );
};

export default InlineNotice;
