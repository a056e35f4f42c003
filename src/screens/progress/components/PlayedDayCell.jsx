import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import Icon from '../../../components/Icon';
import { useAppearance } from '../../../context/AppearanceContext';

const CHECK_WIDTH_FRACTION = 0.048;

const PlayedDayCell = ({ isPlayed }) => {
  const { contentWidth, isHighContrast } = useAppearance();
  const checkSize = Math.round(contentWidth * CHECK_WIDTH_FRACTION);
  const unplayedClassName = isHighContrast
    ? 'border-2 border-outline'
    : 'bg-divider';

  return (
    <View
      className={`aspect-square items-center justify-center rounded-lg ${isPlayed ? 'bg-primary' : unplayedClassName}`}
    >
      {isPlayed && <Icon icon={faCheck} color="on-primary" size={checkSize} />}
    </View>
  );
};

export default PlayedDayCell;
