import { View } from 'react-native';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import Grid from '../../../components/Grid';
import Heading from '../../../components/Heading';
import StreakChip from '../../../components/StreakChip';
import { WINDOW_DAY_COUNT } from '../../../constants/progress';
import { createRange } from '../../../utils/arrays';
import { addLocalDays } from '../../../utils/dates';
import { formatWindowDate } from '../labels';
import PlayedDayCell from './PlayedDayCell';

const PlayedDaysCard = ({ startDate, playedDates, streak }) => {
  const dates = createRange(WINDOW_DAY_COUNT).map(dayIndex =>
    addLocalDays(startDate, dayIndex),
  );

  return (
    <Card className="gap-2 p-4">
      <Heading variant="body">
        {`You played on ${playedDates.length} of the last ${WINDOW_DAY_COUNT}\u00A0days`}
      </Heading>
      {streak > 1 && <StreakChip dayCount={streak} className="self-start" />}
      <View aria-hidden className="gap-1">
        <DetailText>{formatWindowDate(startDate)}</DetailText>
        <Grid columnCount={10} gap={4}>
          {dates.map(date => (
            <PlayedDayCell key={date} isPlayed={playedDates.includes(date)} />
          ))}
        </Grid>
        <DetailText className="self-end">Today</DetailText>
      </View>
    </Card>
  );
};

export default PlayedDaysCard;
