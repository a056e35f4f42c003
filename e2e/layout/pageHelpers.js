// Runs in the page. Defines the queries that the checks and screenshots share.
window.pageHelpers = (() => {
  const isInInactiveScreen = element => {
    const hiddenAncestor = element.closest('[aria-hidden="true"]');
    return (
      hiddenAncestor !== null &&
      (hiddenAncestor.clientWidth === window.innerWidth ||
        isInInactiveScreen(hiddenAncestor.parentElement))
    );
  };

  /** Returns the visible matches in the open dialog, or else in the active screen. */
  const findActiveElements = selector => {
    const root = document.querySelector('[aria-modal="true"]') ?? document.body;
    return [...root.querySelectorAll(selector)].filter(
      element =>
        element.checkVisibility({ opacityProperty: true }) &&
        !isInInactiveScreen(element),
    );
  };

  const findActiveControls = () =>
    findActiveElements('button, input, textarea, [tabindex="0"]:not(:empty)');

  /** Returns, for each word, one rectangle per line that the word occupies. */
  const measureWords = element =>
    [...element.childNodes]
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node =>
        [...node.data.matchAll(/[^ \n-]+/g)].map(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return [...range.getClientRects()];
        }),
      );

  const isScrollView = element =>
    getComputedStyle(element).overflowY === 'auto';

  /** Returns the scroll view whose content overflows, if there is one. */
  const findOverflowingScrollView = () =>
    findActiveElements('div').find(
      element =>
        isScrollView(element) &&
        element.scrollHeight > element.clientHeight + 1,
    );

  return {
    findActiveControls,
    findActiveElements,
    findOverflowingScrollView,
    isScrollView,
    measureWords,
  };
})();
