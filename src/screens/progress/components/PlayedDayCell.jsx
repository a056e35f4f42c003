import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { useAppearance } from '../../../context/AppearanceContext';

const PlayedDayCell = ({ isPlayed }) => {
  const { isHighContrast } = useAppearance();
  const unplayedClassName = isHighContrast
    ? 'border-2 border-outline'
    : 'bg-divider';

  return (
    <View
      className={`aspect-square items-center justify-center rounded-lg ${isPlayed ? 'bg-primary' : unplayedClassName}`}
    >
      {isPlayed && <Icon icon={faCheck} color="surface" size={16} />}
    </View>
  );
};

export default PlayedDayCell;
