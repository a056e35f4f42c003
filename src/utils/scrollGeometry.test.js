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

describe.each(['top', 'bottom'])('with the preferred edge %s', edge => {
  test.each([
    ['is visible', 300, 400, 200],
    ['is below', 800, 900, 412],
    ['is above', 100, 150, 88],
    ['is at the top', 0, 50, 0],
    ['is too tall', 100, 1100, { top: 88, bottom: 612 }[edge]],
  ])('reveals an element that %s', (_, top, bottom, expectedOffset) => {
    const metrics = { offset: 200, viewportHeight: 500 };

    expect(calculateRevealOffset(metrics, { top, bottom }, edge)).toBe(
      expectedOffset,
    );
  });
});
