import { View } from 'react-native';
import AppText from '../../../components/AppText';
import GameTile from '../../../components/GameTile';
import { useAppearance } from '../../../context/AppearanceContext';
import { formatScore } from '../../../domain/scoring';
import { GAMES } from '../../../games/registry';

const ScoreRow = ({ gameId, score }) => {
  const { isStacked } = useAppearance();

  return (
    <View
      accessible
      className={`px-4 py-3 ${isStacked ? '' : 'flex-row items-center gap-2.5'}`}
    >
      {!isStacked && <GameTile gameId={gameId} />}
      <AppText weight="bold" className={isStacked ? '' : 'flex-1'}>
        {GAMES[gameId].name}
      </AppText>
      <AppText color="foreground-muted">
        {score.correctCount > 0 ? formatScore(score) : 'Played'}
      </AppText>
    </View>
  );
};

export default ScoreRow;
