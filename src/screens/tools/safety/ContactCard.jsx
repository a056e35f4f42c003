import { useNavigation } from '@react-navigation/native';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import ListRow from '../../../components/ListRow';
import { ROUTES } from '../../../constants/routes';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { joinLabelParts } from '../../../utils/text';
import CallButton from './CallButton';

const ContactCard = ({ contact }) => {
  const navigation = useNavigation();
  const { id, name, relationship, photoUri } = contact;
  const phoneText = formatPhoneNumber(contact.phone);

  return (
    <Card>
      <ListRow
        title={name}
        detail={relationship}
        label={joinLabelParts(`Edit ${name}`, relationship, phoneText)}
        leading={<Avatar name={name} photoUri={photoUri} size={88} />}
        isLeadingEssential={photoUri !== null}
        isLarge
        onPress={() => navigation.navigate(ROUTES.CONTACT_EDITOR, { id })}
      >
        <DetailText>{phoneText}</DetailText>
      </ListRow>
      <CallButton contact={contact} />
    </Card>
  );
};

export default ContactCard;
