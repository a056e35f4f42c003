import { memo } from 'react';
import CheckMark from './CheckMark';

/** Marks the top right corner of its parent, on the edge and so clear of text. */
const CheckBadge = ({ size = 28 }) => (
  <CheckMark
    size={size}
    className="absolute -right-1 -top-2 border-2 border-piece"
  />
);

export default memo(CheckBadge);
