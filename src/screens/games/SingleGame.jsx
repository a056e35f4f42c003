import GameShell from '../../games/shell/GameShell';

const SingleGame = ({ navigation, route }) => {
  const handleExit = () => navigation.pop();

  return (
    <GameShell
      gameId={route.params.gameId}
      onNext={handleExit}
      onStop={handleExit}
    />
  );
};

export default SingleGame;
