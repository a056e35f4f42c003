import { useState } from 'react';
import { View } from 'react-native';
import DetailText from '../../../components/DetailText';
import { MAX_DOMAIN_SCORE } from '../../../constants/progress';
import { useTextStyle } from '../../../hooks/useTextStyle';
import { describeDailyScores, formatWindowDate } from '../labels';
import ScorePlot from './ScorePlot';

const HEIGHT = 200;
const AXIS_SCORES = [MAX_DOMAIN_SCORE, MAX_DOMAIN_SCORE / 2, 0];

/** A line chart with its axis labels. `dailyScores` must not be empty. */
const ScoreChart = ({ dailyScores, startDate, accent }) => {
  const [width, setWidth] = useState(0);
  const { fontSize, lineHeight } = useTextStyle({ variant: 'caption' });
  // Fits three digits and the gap before the plot.
  const axisWidth = 2.4 * fontSize;

  return (
    <View
      accessible
      role="img"
      aria-label={describeDailyScores(dailyScores)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View className="flex-row" style={{ height: HEIGHT }}>
        <View
          className="items-end justify-between pr-2"
          style={{ width: axisWidth }}
        >
          {AXIS_SCORES.map(score => (
            <DetailText key={score} variant="caption">
              {score}
            </DetailText>
          ))}
        </View>
        {width > axisWidth && (
          <ScorePlot
            dailyScores={dailyScores}
            startDate={startDate}
            gridScores={AXIS_SCORES}
            accent={accent}
            width={width - axisWidth}
            height={HEIGHT}
            verticalInset={lineHeight / 2}
          />
        )}
      </View>
      <View className="flex-row gap-2" style={{ marginLeft: axisWidth }}>
        <DetailText variant="caption" className="flex-1">
          {formatWindowDate(startDate)}
        </DetailText>
        <DetailText variant="caption">Today</DetailText>
      </View>
    </View>
  );
};

export default ScoreChart;
