import FlashMessage from 'react-native-flash-message';
import MessageContent from './MessageContent';

const MessageHost = () => (
  <FlashMessage
    position="top"
    animated={false}
    autoHide={false}
    hideOnPress={false}
    MessageComponent={MessageContent}
  />
);

export default MessageHost;
