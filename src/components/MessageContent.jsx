import MessageBanner from './MessageBanner';
import PhoneNumberDialog from './PhoneNumberDialog';

/** Renders a flash message that `utils/messages.js` created. */
const MessageContent = ({ message: { id, message, callDetails } }) =>
  callDetails ? (
    <PhoneNumberDialog {...callDetails} />
  ) : (
    <MessageBanner key={id} text={message} />
  );

export default MessageContent;
