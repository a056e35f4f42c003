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

/**
 * Returns the nearest offset that shows `top` and `bottom`. If they do not both
 * fit, it shows `preferredEdge`, which is 'top' or 'bottom'.
 */
export const calculateRevealOffset = (
  { offset, viewportHeight },
  { top, bottom },
  preferredEdge,
) => {
  const maxOffset = top - REVEAL_MARGIN;
  const minOffset = bottom + REVEAL_MARGIN - viewportHeight;
  return Math.max(
    0,
    preferredEdge === 'top'
      ? Math.min(Math.max(offset, minOffset), maxOffset)
      : Math.max(Math.min(offset, maxOffset), minOffset),
  );
};
