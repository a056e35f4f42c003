import { memo } from 'react';
import Picture from '../../components/Picture';
import CheckBadge from '../common/CheckBadge';
import Piece from '../common/Piece';
import { PICTURES_BY_NAME } from '../pictureCategories';

const CardFace = ({ name, width, height, borderRadius, isMatched }) => (
  <Piece
    tone={isMatched ? 'correct' : 'plain'}
    className="items-center justify-center"
    style={{ width, height, borderRadius }}
  >
    <Picture source={PICTURES_BY_NAME[name]} size={width * 0.76} />
    {isMatched && <CheckBadge isOnEdge />}
  </Piece>
);

export default memo(CardFace);
