import MessageBanner from './MessageBanner';
import PhoneNumberDialog from './PhoneNumberDialog';

/** Renders a flash message that `utils/messages.js` created. */
const MessageContent = ({ message: { message, accent, callDetails } }) =>
  callDetails ? (
    <PhoneNumberDialog {...callDetails} />
  ) : (
    <MessageBanner text={message} accent={accent} />
  );

export default MessageContent;
