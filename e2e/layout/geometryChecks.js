// Runs in the page. Measures what axe-core does not cover.
window.findGeometryProblems = ({ isUnscrolled }) => {
  const {
    findActiveControls,
    findActiveElements,
    findOverflowingScrollView,
    isScrollView,
    measureWords,
  } = window.pageHelpers;
  const MIN_TARGET_SIZE = 56;
  const TOLERANCE = 1.5;
  const problems = [];

  const reportProblem = (rule, element) =>
    problems.push(
      `${rule}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`,
    );

  const isWiderThan = (inner, outer) =>
    inner.left < outer.left - TOLERANCE ||
    inner.right > outer.right + TOLERANCE;

  const isTallerThan = (inner, outer) =>
    inner.top < outer.top - TOLERANCE ||
    inner.bottom > outer.bottom + TOLERANCE;

  const overflowsAncestor = (rectangles, element) => {
    if (element.matches('body, [aria-modal="true"]') || isScrollView(element)) {
      return false;
    }
    const bounds = element.getBoundingClientRect();
    const hasBox = getComputedStyle(element).display !== 'contents';
    return (
      (hasBox &&
        rectangles.some(
          inner => isWiderThan(inner, bounds) || isTallerThan(inner, bounds),
        )) ||
      overflowsAncestor(rectangles, element.parentElement)
    );
  };

  const checkText = element => {
    const words = measureWords(element);
    if (words.length === 0) {
      return;
    }
    const minFontSize = element.closest('[role="tab"]') ? 15 : 18;
    if (parseFloat(getComputedStyle(element).fontSize) < minFontSize) {
      reportProblem('small-text', element);
    }
    if (
      words.some(lines =>
        lines.some(line => Math.abs(line.top - lines[0].top) > TOLERANCE),
      )
    ) {
      reportProblem('broken-word', element);
    }
    // The preview of a long note is the only text that may be cut short.
    if (
      element.dataset.testid !== 'note-preview' &&
      overflowsAncestor(words.flat(), element)
    ) {
      reportProblem('clipped-text', element);
    }
  };

  const checkControl = element => {
    if (Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_SIZE) {
      reportProblem('small-target', element);
    }
    if (element.tagName === 'DIV' && !element.role) {
      reportProblem('missing-role', element);
    }

    element.scrollIntoView({ block: 'end' });
    const [tabBar] = findActiveElements('[role="tablist"]');
    // A message appears below the tab bar.
    const lowerLimit =
      tabBar && !element.closest('[role="tablist"], [role="alert"]')
        ? tabBar.getBoundingClientRect().top
        : window.innerHeight;
    const { bottom } = element.getBoundingClientRect();
    if (bottom > lowerLimit + TOLERANCE || bottom < MIN_TARGET_SIZE) {
      reportProblem('unreachable-control', element);
    }
  };

  // A backdrop, such as the porch, is drawn wider than any window and clipped.
  const isBackdrop = element =>
    element.closest('[aria-hidden="true"]') &&
    element.getBoundingClientRect().width > window.innerWidth;

  const checkWidth = element => {
    if (
      !isBackdrop(element) &&
      isWiderThan(element.getBoundingClientRect(), {
        left: 0,
        right: window.innerWidth,
      })
    ) {
      reportProblem('horizontal-overflow', element);
    }
  };

  const scrollView = findOverflowingScrollView();
  const scrollTop = scrollView?.scrollTop;
  if (isUnscrolled && scrollView) {
    reportProblem('unexpected-scroll', scrollView);
  }
  findActiveElements('div, button, input, textarea, svg').forEach(checkWidth);
  findActiveElements(':not(textarea)').forEach(checkText);
  findActiveControls().forEach(checkControl);
  if (scrollView) {
    scrollView.scrollTop = scrollTop;
  }
  return [...new Set(problems)];
};
