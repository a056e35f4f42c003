import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import ListRow from '../../../components/ListRow';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import { joinLabelParts } from '../../../utils/text';
import CallButton from './CallButton';

const ContactCard = ({ contact }) => {
  const { isStacked } = useAppearance();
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
        isLarge
        onPress={() => navigation.navigate(ROUTES.CONTACT_EDITOR, { id })}
      >
        <DetailText>{phoneText}</DetailText>
      </ListRow>
      <View className="flex-row gap-4 px-4 pb-4">
        {/* Above large text, the photo would move Call below the first screen. */}
        {isStacked && photoUri && (
          <Avatar name={name} photoUri={photoUri} size={72} />
        )}
        <View className="flex-1">
          <CallButton contact={contact} />
        </View>
      </View>
    </Card>
  );
};

export default ContactCard;
