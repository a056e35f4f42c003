import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';
import { GAMES } from '../games/registry';

/** Returns a function that opens the game, or the tool that unlocks a locked one. */
export const useOpenGame = (gameId, isLocked) => {
  const navigation = useNavigation();

  return () =>
    isLocked
      ? navigation.navigate(GAMES[gameId].unlock.route)
      : navigation.navigate(ROUTES.SINGLE_GAME, { gameId });
};
