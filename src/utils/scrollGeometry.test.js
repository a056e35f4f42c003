import { calculateRevealOffset, getOverflowStatus } from './scrollGeometry';

test.each([
  ['only its padding is hidden', 524, 500, 0, 'fits'],
  ['it fits without the "More" row', 500, 436, 0, 'fits'],
  ['a line of text is hidden', 538, 500, 0, 'moreBelow'],
  ['it is partly scrolled', 900, 436, 430, 'moreBelow'],
  ['it is fully scrolled', 900, 436, 464, 'atEnd'],
])(
  'classifies content when %s',
  (_, contentHeight, viewportHeight, offset, expected) => {
    expect(
      getOverflowStatus({
        containerHeight: 500,
        contentHeight,
        viewportHeight,
        offset,
      }),
    ).toBe(expected);
  },
);

test.each([
  ['is visible', 300, 400, 200],
  ['is below', 800, 900, 412],
  ['is above', 100, 150, 88],
  ['is at the top', 0, 50, 0],
  ['is taller than the viewport', 100, 1100, 612],
])('reveals an element that %s', (_, top, bottom, expectedOffset) => {
  expect(
    calculateRevealOffset(
      { offset: 200, viewportHeight: 500 },
      { top, bottom },
    ),
  ).toBe(expectedOffset);
});
