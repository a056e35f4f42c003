import FlashMessage from 'react-native-flash-message';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import MessageContent from './MessageContent';

// The library's named positions are absolute, and would cover controls.
const IN_FLOW_POSITION = { position: 'relative' };

/**
 * Shows messages below `children`, which shrink to make room. The inner provider
 * gives them no bottom inset while a message is there.
 */
const MessageHost = ({ children }) => (
  <>
    <SafeAreaProvider>{children}</SafeAreaProvider>
    <FlashMessage
      position={IN_FLOW_POSITION}
      animated={false}
      autoHide={false}
      hideOnPress={false}
      MessageComponent={MessageContent}
    />
  </>
);

export default MessageHost;
