import Seedling from 'fluentui-emoji/icons/flat/seedling.svg';
import SpiralCalendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import { View } from 'react-native';
import { formatStreak } from '../../../domain/streak';
import { useColumnCount } from '../../../hooks/useColumnCount';
import { formatCount } from '../../../utils/text';
import StatisticCard from './StatisticCard';

const MIN_CARD_WIDTH = 160;

const Statistics = ({ sessionCount, streak }) => {
  const columnCount = useColumnCount(MIN_CARD_WIDTH, 2);

  return (
    <View className={columnCount === 2 ? 'flex-row gap-2' : 'gap-3.5'}>
      <StatisticCard
        picture={SpiralCalendar}
        text={formatCount(sessionCount, 'session')}
      />
      <StatisticCard picture={Seedling} text={formatStreak(streak)} />
    </View>
  );
};

export default Statistics;
