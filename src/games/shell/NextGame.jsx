import { View } from 'react-native';
import AppText from '../../components/AppText';
import DetailText from '../../components/DetailText';
import GameTile from '../../components/GameTile';
import { useAppearance } from '../../context/AppearanceContext';
import { GAMES } from '../registry';

const NextGame = ({ gameId }) => {
  const { isCompact } = useAppearance();

  return (
    <View accessible className="flex-row items-center justify-center gap-3.5">
      {!isCompact && <GameTile gameId={gameId} />}
      <View className="shrink">
        <DetailText>Up next</DetailText>
        <AppText weight="bold">{GAMES[gameId].name}</AppText>
      </View>
    </View>
  );
};

export default NextGame;
