import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import { joinLabelParts } from '../../utils/text';
import CheckMark from '../common/CheckMark';
import Piece from '../common/Piece';
import BasketPicture from './BasketPicture';
import SortedCard from './SortedCard';

// The width of the longest bin name at text scale 1, with its padding.
const MAX_LABEL_WIDTH = 136;
const LABEL_SHAPE = { borderRadius: 14 };

/** Shows the first `visibleCount` of `items`. A later one is mounted, but hidden. */
const Basket = ({
  name,
  items,
  visibleCount,
  hasPictures,
  frame,
  isEnabled,
  isCorrect,
  onPress,
}) => {
  const cardSize = Math.round(frame.height * 0.28);

  return (
    <AppPressable
      label={joinLabelParts(name, isCorrect && 'Correct answer')}
      disabled={!isEnabled}
      onPress={() => onPress(name)}
      className="absolute items-center justify-end pb-1"
      style={frame}
    >
      {items.map((item, index) => (
        <SortedCard
          key={item}
          item={item}
          hasPicture={hasPictures}
          index={index}
          size={cardSize}
          isVisible={index < visibleCount}
        />
      ))}
      <BasketPicture
        top={cardSize}
        width={frame.width}
        height={frame.height * 0.68}
      />
      <Piece
        tone={isCorrect ? 'chosen' : 'plain'}
        className="min-w-[76%] items-center px-1.5 py-1.5"
        style={LABEL_SHAPE}
      >
        <AppText
          variant="button"
          color="on-piece"
          maxScale={frame.width / MAX_LABEL_WIDTH}
        >
          {name}
        </AppText>
        {isCorrect && (
          <CheckMark
            size={32}
            className="absolute -top-6 border-2 border-piece"
          />
        )}
      </Piece>
    </AppPressable>
  );
};

export default Basket;
