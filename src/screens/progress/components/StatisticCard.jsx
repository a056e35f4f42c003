import Card from '../../../components/Card';
import Picture from '../../../components/Picture';
import RowText from '../../../components/RowText';
import { useAppearance } from '../../../context/AppearanceContext';

/** `text` is a count and its unit, such as "18 sessions". */
const StatisticCard = ({ picture, text }) => {
  const { isCompact } = useAppearance();
  const [count, ...unitWords] = text.split(' ');

  return (
    <Card
      accessible
      aria-label={text}
      className="grow flex-row items-center gap-2.5 px-3.5 py-3"
    >
      {!isCompact && <Picture source={picture} size={34} />}
      <RowText
        title={count}
        detail={unitWords.join(' ')}
        isLarge
        className="shrink"
      />
    </Card>
  );
};

export default StatisticCard;
