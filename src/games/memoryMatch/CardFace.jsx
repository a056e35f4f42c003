import { memo } from 'react';
import Picture from '../../components/Picture';
import CheckMark from '../common/CheckMark';
import Piece from '../common/Piece';
import { PICTURES_BY_NAME } from '../pictureCategories';

const MIN_CHECK_SIZE = 20;

const CardFace = ({ name, width, height, borderRadius, isMatched }) => (
  <Piece
    tone={isMatched ? 'correct' : 'plain'}
    className="items-center justify-center"
    style={{ width, height, borderRadius }}
  >
    <Picture source={PICTURES_BY_NAME[name]} size={width * 0.76} />
    {isMatched && (
      <CheckMark
        size={Math.max(width * 0.22, MIN_CHECK_SIZE)}
        className="absolute right-1 top-1"
      />
    )}
  </Piece>
);

export default memo(CardFace);
