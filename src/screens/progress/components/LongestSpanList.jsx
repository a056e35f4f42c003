import RowGroup from '../../../components/RowGroup';
import RowText from '../../../components/RowText';
import SectionHeader from '../../../components/SectionHeader';
import { formatLongestSpan } from '../../../domain/progressTexts';
import { GAMES } from '../../../games/registry';

/** The largest fully correct size of each span game, which a higher level does not lower. */
const LongestSpanList = ({ games }) => {
  const spanGames = games.filter(formatLongestSpan);

  return (
    spanGames.length > 0 && (
      <>
        <SectionHeader title="What you remembered" />
        <RowGroup>
          {spanGames.map(game => (
            <RowText
              key={game.gameId}
              title={GAMES[game.gameId].name}
              detail={formatLongestSpan(game).replace('. ', '.\n')}
              className="px-4 py-3.5"
            />
          ))}
        </RowGroup>
      </>
    )
  );
};

export default LongestSpanList;
