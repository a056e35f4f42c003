import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import Picture from '../../components/Picture';
import Tile from '../../components/Tile';
import { SETUP_STEPS } from './setupSteps';

const PICTURE_SIZE = 52;

const formatStatus = ({ id, count, requiredCount, isDone }) => {
  if (isDone) {
    return 'Done';
  }
  return count > 0
    ? `${count} of ${requiredCount} added`
    : SETUP_STEPS[id].detail;
};

const SetupStepRow = ({ step }) => {
  const navigation = useNavigation();
  const { title, picture, route } = SETUP_STEPS[step.id];

  return (
    <ListRow
      title={title}
      detail={formatStatus(step)}
      leading={
        step.isDone ? (
          <Tile icon={faCheck} size={PICTURE_SIZE} isRound />
        ) : (
          <Picture source={picture} size={PICTURE_SIZE} />
        )
      }
      onPress={() => navigation.navigate(route)}
    />
  );
};

export default SetupStepRow;
