import { useMemo, useRef, useState } from 'react';
import { useAppearance } from '../context/AppearanceContext';

const REVEAL_MARGIN = 12;
// Less than this is only padding and the edge of a control.
const MIN_HIDDEN_HEIGHT = 40;
const PAGE_FRACTION = 0.7;

/**
 * Tracks the `ScrollView` that takes `scrollViewProps` and holds the view at
 * `contentRef`. `hasMoreBelow` stays false unless `tracksOverflow` is set.
 */
export const useScrollController = tracksOverflow => {
  const { isReduceMotionEnabled } = useAppearance();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const metricsRef = useRef({
    offset: 0,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [hasMoreBelow, setHasMoreBelow] = useState(false);

  const controller = useMemo(() => {
    const scrollToOffset = y => {
      if (y !== metricsRef.current.offset) {
        scrollViewRef.current?.scrollTo({
          y,
          animated: !isReduceMotionEnabled,
        });
      }
    };
    const measureElement = (element, onMeasure) =>
      element.measureLayout(contentRef.current, (left, top, width, height) =>
        onMeasure({ top, bottom: top + height }),
      );

    return {
      scrollToTop: () => scrollToOffset(0),
      scrollPageDown: () => {
        const { offset, viewportHeight } = metricsRef.current;
        scrollToOffset(offset + viewportHeight * PAGE_FRACTION);
      },
      scrollToElement: element =>
        measureElement(element, ({ top }) => scrollToOffset(top)),
      /** Scrolls down just enough to show the bottom of `element`. */
      revealElement: element =>
        measureElement(element, ({ bottom }) => {
          const { offset, viewportHeight } = metricsRef.current;
          scrollToOffset(
            Math.max(offset, bottom + REVEAL_MARGIN - viewportHeight),
          );
        }),
    };
  }, [isReduceMotionEnabled]);

  const updateMetrics = changes => {
    const { offset, viewportHeight, contentHeight } = Object.assign(
      metricsRef.current,
      changes,
    );
    setHasMoreBelow(
      tracksOverflow &&
        contentHeight - viewportHeight - offset > MIN_HIDDEN_HEIGHT,
    );
  };

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 50,
    onScroll: event =>
      updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    onLayout: event =>
      updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
  };

  return { controller, contentRef, scrollViewProps, hasMoreBelow };
};
