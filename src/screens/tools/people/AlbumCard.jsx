import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import { ROUTES } from '../../../constants/routes';
import { joinLabelParts } from '../../../utils/text';

const PHOTO_MARGIN = 8;
const MAX_PHOTO_SIZE = 232;

const AlbumCard = ({ person: { id, name, relationship, photoUri }, width }) => {
  const navigation = useNavigation();

  return (
    <Card className="grow">
      <AppPressable
        label={joinLabelParts(name, relationship)}
        className="grow items-center gap-1.5 pb-3 pt-2"
        onPress={() =>
          navigation.navigate(ROUTES.RECORD_VIEW, { table: 'people', id })
        }
      >
        <Avatar
          name={name}
          photoUri={photoUri}
          size={Math.min(width - 2 * PHOTO_MARGIN, MAX_PHOTO_SIZE)}
          borderRadius={17}
        />
        <View className="self-stretch px-2">
          <AppText weight="bold" className="text-center">
            {name}
          </AppText>
          {relationship !== '' && (
            <DetailText className="text-center">{relationship}</DetailText>
          )}
        </View>
      </AppPressable>
    </Card>
  );
};

export default AlbumCard;
