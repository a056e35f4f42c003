import { memo } from 'react';
import AppText from '../../components/AppText';
import CheckMark from '../common/CheckMark';
import Piece from '../common/Piece';
import BasketPicture from './BasketPicture';
import SortedCard from './SortedCard';

// The width of the longest bin name at text scale 1, with its padding.
const MAX_LABEL_WIDTH = 140;
const LABEL_SHAPE = { borderRadius: 14 };

/** `pendingItem` is hidden until `hasArrived`, so that a press mounts no picture. */
const BasketFace = ({
  bin,
  pendingItem,
  hasArrived,
  hasPictures,
  width,
  height,
  isCorrect,
}) => {
  const cardSize = Math.round(height * 0.28);
  const items = pendingItem ? [...bin.items, pendingItem] : bin.items;

  return (
    <>
      {items.map((item, index) => (
        <SortedCard
          key={item}
          item={item}
          hasPicture={hasPictures}
          index={index}
          size={cardSize}
          isVisible={item !== pendingItem || hasArrived}
        />
      ))}
      <BasketPicture top={cardSize} width={width} height={height * 0.68} />
      <Piece
        tone={isCorrect ? 'chosen' : 'plain'}
        className="min-w-[76%] items-center p-1.5"
        style={LABEL_SHAPE}
      >
        <AppText
          variant={width >= 2 * MAX_LABEL_WIDTH ? 'title' : 'button'}
          color="on-piece"
          maxScale={width / MAX_LABEL_WIDTH}
        >
          {bin.name}
        </AppText>
        {isCorrect && (
          <CheckMark
            size={32}
            className="absolute -top-6 border-2 border-piece"
          />
        )}
      </Piece>
    </>
  );
};

export default memo(BasketFace);
