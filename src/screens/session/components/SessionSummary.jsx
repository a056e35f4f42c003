import PottedPlant from 'fluentui-emoji/icons/flat/potted-plant.svg';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import FadeIn from '../../../components/FadeIn';
import Heading from '../../../components/Heading';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import StreakChip from '../../../components/StreakChip';
import Tile from '../../../components/Tile';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDate } from '../../../context/ClockContext';
import { formatScore } from '../../../domain/scoring';
import { GAMES } from '../../../games/registry';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { useQuery } from '../../../hooks/useQuery';
import { useVoiceGuidance } from '../../../hooks/useVoiceGuidance';
import { loadPlayHistory } from '../../../queries/playHistory';
import { formatCount } from '../../../utils/text';

const TITLE = "That's today's session";

const SessionSummary = ({ scoresByGameId, onClose }) => {
  const { isStacked, isShortScreen } = useAppearance();
  const currentDate = useCurrentDate();
  const { data: history, isLoading } = useQuery(loadPlayHistory, {
    currentDate,
  });
  const titleRef = useAccessibilityFocus(isLoading);
  const gameIds = Object.keys(scoresByGameId);

  useVoiceGuidance(
    `${TITLE}. You played ${formatCount(gameIds.length, 'game')}.`,
  );

  const renderScore = gameId => (
    <View
      key={gameId}
      accessible
      className={`px-4 py-3 ${isStacked ? '' : 'flex-row items-center gap-3'}`}
    >
      {!isStacked && (
        <Tile picture={GAMES[gameId].picture} accent={GAMES[gameId].accent} />
      )}
      <AppText weight="bold" className={isStacked ? '' : 'flex-1'}>
        {GAMES[gameId].name}
      </AppText>
      <AppText color="foreground-muted">
        {formatScore(scoresByGameId[gameId])}
      </AppText>
    </View>
  );

  return (
    <Screen footer={<Button label="Back to Today" onPress={onClose} />}>
      {!isLoading && (
        <FadeIn isGrowing className="justify-center gap-4">
          <View className="items-center gap-3">
            <Tile
              picture={PottedPlant}
              size={isShortScreen ? 96 : 156}
              isRound
            />
            <Heading ref={titleRef} variant="title" className="text-center">
              {TITLE}
            </Heading>
            {history?.streak > 0 && <StreakChip dayCount={history.streak} />}
          </View>
          <RowGroup>{gameIds.map(renderScore)}</RowGroup>
        </FadeIn>
      )}
    </Screen>
  );
};

export default SessionSummary;
