import { memo } from 'react';
import Pattern from '../../../assets/images/boards/card-back.svg';
import Piece from '../common/Piece';

const BORDER_WIDTH = 3;

const CardBack = ({ width, height, borderRadius }) => (
  <Piece
    aria-hidden
    className="items-center justify-center"
    style={{ width, height, borderRadius }}
  >
    <Pattern
      width={width - 2 * BORDER_WIDTH}
      height={height - 2 * BORDER_WIDTH}
      preserveAspectRatio="none"
    />
  </Piece>
);

export default memo(CardBack);
