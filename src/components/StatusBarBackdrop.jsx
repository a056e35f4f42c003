import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import PageStatusBar from './PageStatusBar';

/** Keeps the status bar legible above content that scrolls under it. */
const StatusBarBackdrop = () => {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="absolute left-0 right-0 top-0 bg-page"
      style={{ height: insets.top }}
    >
      <PageStatusBar />
    </View>
  );
};

export default StatusBarBackdrop;
