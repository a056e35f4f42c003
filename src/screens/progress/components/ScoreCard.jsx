import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import {
  MAX_DOMAIN_SCORE,
  WINDOW_DAY_COUNT,
} from '../../../constants/progress';
import ScoreChart from './ScoreChart';

const ScoreCard = ({
  progress: { score, dailyScores, dateWindow },
  accent,
}) => (
  <Card className="gap-2 p-4">
    <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
      <AppText variant="display" color={accent}>
        {score}
      </AppText>
      <DetailText>
        {`out of ${MAX_DOMAIN_SCORE}, last ${WINDOW_DAY_COUNT}\u00A0days`}
      </DetailText>
    </View>
    <ScoreChart
      dailyScores={dailyScores}
      startDate={dateWindow.startDate}
      accent={accent}
    />
    <DetailText>
      {dailyScores.length === 1
        ? 'Each day you play adds a dot.'
        : 'Each dot is a day you played.'}
    </DetailText>
  </Card>
);

export default ScoreCard;
