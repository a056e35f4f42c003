// Runs in the page. Finds controls that cover text or another control.
window.findOverlapProblems = () => {
  const { findActiveControls, findActiveElements, measureWords } =
    window.pageHelpers;
  // A glyph's rectangle can be slightly taller than its line.
  const TOLERANCE = 3;

  const intersectRectangles = (first, second) => ({
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  });

  const areOverlapping = (first, second) => {
    const { left, right, top, bottom } = intersectRectangles(first, second);
    return right - left > TOLERANCE && bottom - top > TOLERANCE;
  };

  /** Returns the part of `rectangle` that `element` and its ancestors do not clip. */
  const clipRectangle = (rectangle, element) => {
    if (element === document.body) {
      return rectangle;
    }
    const isClipping = getComputedStyle(element).overflowY !== 'visible';
    return clipRectangle(
      isClipping
        ? intersectRectangles(rectangle, element.getBoundingClientRect())
        : rectangle,
      element.parentElement,
    );
  };

  const createBox = (element, rectangle) => ({
    element,
    rectangle: clipRectangle(rectangle, element),
  });

  const getName = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 40);

  const controlBoxes = findActiveControls().map(element =>
    createBox(element, element.getBoundingClientRect()),
  );
  const wordBoxes = findActiveElements(':not(textarea)').flatMap(element =>
    measureWords(element)
      .flat()
      .map(rectangle => createBox(element, rectangle)),
  );
  const problems = controlBoxes.flatMap((control, index) =>
    [...controlBoxes.slice(0, index), ...wordBoxes]
      .filter(
        ({ element, rectangle }) =>
          !control.element.contains(element) &&
          !element.contains(control.element) &&
          areOverlapping(control.rectangle, rectangle),
      )
      .map(
        ({ element }) =>
          `overlap: ${getName(control.element)} covers ${getName(element)}`,
      ),
  );
  return [...new Set(problems)];
};
