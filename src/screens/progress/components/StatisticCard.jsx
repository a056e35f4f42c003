import Card from '../../../components/Card';
import Picture from '../../../components/Picture';
import RowText from '../../../components/RowText';
import { useAppearance } from '../../../context/AppearanceContext';

/**
 * `text` is a count and its unit, such as "18 sessions". A card that shares its
 * row puts the unit on a second line.
 */
const StatisticCard = ({ picture, text, isFullWidth }) => {
  const { isCompact } = useAppearance();
  const [count, ...unitWords] = text.split(' ');
  const lines = isFullWidth
    ? { title: text }
    : { title: count, detail: unitWords.join(' ') };

  return (
    <Card
      accessible
      aria-label={text}
      className="shrink grow flex-row items-center gap-2 py-3 pl-4 pr-2"
    >
      {!isCompact && <Picture source={picture} size={34} />}
      <RowText {...lines} isLarge className="shrink" />
    </Card>
  );
};

export default StatisticCard;
