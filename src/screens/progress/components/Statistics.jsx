import Seedling from 'fluentui-emoji/icons/flat/seedling.svg';
import SpiralCalendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import { View } from 'react-native';
import { formatStreak } from '../../../domain/streak';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { formatCount } from '../../../utils/text';
import StatisticCard from './StatisticCard';

const MIN_CARD_WIDTH = 165;

const Statistics = ({ sessionCount, streak }) => {
  const isFullWidth = useColumnCount(MIN_CARD_WIDTH, 2) === 1;

  return (
    <View className={`gap-2 ${isFullWidth ? '' : 'flex-row'}`}>
      <StatisticCard
        picture={SpiralCalendar}
        text={formatCount(sessionCount, 'session')}
        isFullWidth={isFullWidth}
      />
      <StatisticCard
        picture={Seedling}
        text={formatStreak(streak)}
        isFullWidth={isFullWidth}
      />
    </View>
  );
};

export default Statistics;
