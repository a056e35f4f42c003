import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { FadeIn } from '../../../components/FadeIn';
import Heading from '../../../components/Heading';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import StreakChip from '../../../components/StreakChip';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDate } from '../../../context/ClockContext';
import MarkRow from '../../../games/common/MarkRow';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { useQuery } from '../../../hooks/useQuery';
import { useVoiceGuidance } from '../../../hooks/useVoiceGuidance';
import { loadPlayHistory } from '../../../queries/playHistory';
import { formatCount } from '../../../utils/text';
import { describeGrowth } from '../describeGrowth';
import GrowingPlant from './GrowingPlant';
import ScoreRow from './ScoreRow';

const SessionSummary = ({
  session: { scoresByGameId, hasAddedPlayedDate, isStoppedEarly },
  onClose,
}) => {
  const { isCompact } = useAppearance();
  const currentDate = useCurrentDate();
  const { data: history, isLoading } = useQuery(loadPlayHistory, {
    currentDate,
  });
  const titleRef = useAccessibilityFocus(isLoading);
  const scores = Object.entries(scoresByGameId);
  const title = isStoppedEarly
    ? "That's all for now"
    : "That's today's session";
  const growth =
    history && describeGrowth(history.playedDayCount, hasAddedPlayedDate);

  useVoiceGuidance(
    `${title}. You played ${formatCount(scores.length, 'game')}.`,
  );

  return (
    <Screen
      hasMoreButton
      footer={<Button label="Back to Today" onPress={onClose} />}
    >
      {!isLoading && (
        <FadeIn fillsHeight className="justify-center gap-3">
          {growth && !isCompact && (
            <GrowingPlant {...growth.plant} hasGrown={hasAddedPlayedDate} />
          )}
          <View className="gap-1 pb-2">
            <Heading ref={titleRef} variant="title" className="text-center">
              {title}
            </Heading>
            {growth && (
              <>
                <AppText color="foreground-muted" className="pb-1 text-center">
                  {growth.text}
                </AppText>
                <MarkRow
                  marks={growth.stageMarks}
                  color="primary"
                  markColor="on-primary"
                />
              </>
            )}
          </View>
          <RowGroup>
            {scores.map(([gameId, score]) => (
              <ScoreRow key={gameId} gameId={gameId} score={score} />
            ))}
          </RowGroup>
          {history?.streak > 0 && (
            <StreakChip dayCount={history.streak} className="self-center" />
          )}
        </FadeIn>
      )}
    </Screen>
  );
};

export default SessionSummary;
