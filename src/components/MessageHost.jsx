import FlashMessage from 'react-native-flash-message';
import { useAppearance } from '../context/AppearanceContext';
import MessageContent from './MessageContent';

const DISPLAY_DURATION_MS = 6000;

const MessageHost = () => {
  const { displayTimeScale } = useAppearance();

  return (
    <FlashMessage
      position="top"
      animated={false}
      hideOnPress={false}
      duration={DISPLAY_DURATION_MS * displayTimeScale}
      MessageComponent={MessageContent}
    />
  );
};

export default MessageHost;
