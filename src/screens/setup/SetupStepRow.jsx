import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useNavigation } from '@react-navigation/native';
import ListRow from '../../components/ListRow';
import Picture from '../../components/Picture';
import Tile from '../../components/Tile';
import { useAppearance } from '../../context/AppearanceContext';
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
  const { isStacked } = useAppearance();
  const { title, picture, route } = SETUP_STEPS[step.id];
  const checkTile = <Tile icon={faCheck} size={PICTURE_SIZE} isRound />;

  return (
    <ListRow
      title={title}
      detail={formatStatus(step)}
      leading={
        step.isDone ? (
          checkTile
        ) : (
          <Picture source={picture} size={PICTURE_SIZE} />
        )
      }
      trailing={step.isDone && isStacked ? checkTile : undefined}
      onPress={() => navigation.navigate(route)}
    />
  );
};

export default SetupStepRow;
