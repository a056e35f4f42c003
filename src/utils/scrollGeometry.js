const REVEAL_MARGIN = 12;
// Up to this height, only padding and the edge of a card are hidden.
const NEGLIGIBLE_HEIGHT = 24;

/**
 * Returns 'fits', 'moreBelow' or 'atEnd'. The container holds the viewport and
 * the row of the "More" button, so that row never causes the overflow itself.
 */
export const getOverflowStatus = ({
  containerHeight,
  viewportHeight,
  contentHeight,
  offset,
}) => {
  if (contentHeight - containerHeight <= NEGLIGIBLE_HEIGHT) {
    return 'fits';
  }
  return contentHeight - viewportHeight - offset > NEGLIGIBLE_HEIGHT
    ? 'moreBelow'
    : 'atEnd';
};

/** Returns the nearest offset that shows `bottom` and, if both fit, `top`. */
export const calculateRevealOffset = (
  { offset, viewportHeight },
  { top, bottom },
) =>
  Math.max(
    0,
    Math.min(offset, top - REVEAL_MARGIN),
    bottom + REVEAL_MARGIN - viewportHeight,
  );
