import { faStarOfLife } from '@fortawesome/free-solid-svg-icons/faStarOfLife';
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import Tile from '../../../components/Tile';
import { ROUTES } from '../../../constants/routes';

const EmergencyCardLink = () => {
  const navigation = useNavigation();

  return (
    <Card>
      <ListRow
        title="Emergency card"
        detail="For a paramedic"
        leading={<Tile icon={faStarOfLife} accent="danger" size={56} />}
        isLarge
        onPress={() => navigation.navigate(ROUTES.EMERGENCY_CARD)}
      />
    </Card>
  );
};

export default EmergencyCardLink;
