import { memo } from 'react';
import CheckMark from './CheckMark';

/** Marks the top right corner of its parent. `isOnEdge` keeps it clear of text. */
const CheckBadge = ({ isOnEdge = false }) => (
  <CheckMark
    size={28}
    className={`absolute border-2 border-piece ${isOnEdge ? '-right-1 -top-2' : 'right-1 top-1'}`}
  />
);

export default memo(CheckBadge);
