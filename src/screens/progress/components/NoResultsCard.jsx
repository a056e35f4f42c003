import { faPuzzlePiece } from '@fortawesome/free-solid-svg-icons/faPuzzlePiece';
import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import { ROUTES } from '../../../constants/routes';

const NoResultsCard = () => {
  const navigation = useNavigation();

  return (
    <Card className="gap-3 p-4">
      <AppText>Play any game, and your scores will show here.</AppText>
      <Button
        label="Choose a game"
        icon={faPuzzlePiece}
        onPress={() => navigation.navigate(ROUTES.GAMES)}
      />
    </Card>
  );
};

export default NoResultsCard;
