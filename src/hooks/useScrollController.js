import { useContext, useMemo, useRef, useState } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { PressFilterContext } from '../context/PressFilterContext';
import {
  calculateRevealOffset,
  getOverflowStatus,
} from '../utils/scrollGeometry';

const PAGE_FRACTION = 0.7;

/**
 * Tracks the `ScrollView` that takes `scrollViewProps`, holds the view at
 * `contentRef` and is inside the view that takes `containerProps`.
 * `overflowStatus` stays 'fits' unless `tracksOverflow` is set, and `isScrolled`
 * stays false unless `tracksOffset` is set.
 */
export const useScrollController = ({ tracksOverflow, tracksOffset }) => {
  const { isReduceMotionEnabled } = useAppearance();
  const { endInterval } = useContext(PressFilterContext);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const metricsRef = useRef({
    offset: 0,
    containerHeight: Infinity,
    viewportHeight: Infinity,
    contentHeight: 0,
  });
  const [overflowStatus, setOverflowStatus] = useState('fits');
  const [isScrolled, setIsScrolled] = useState(false);

  const controller = useMemo(() => {
    const scrollToOffset = y => {
      if (y !== metricsRef.current.offset) {
        scrollViewRef.current?.scrollTo({
          y,
          animated: !isReduceMotionEnabled,
        });
      }
    };

    return {
      scrollToTop: () => scrollToOffset(0),
      scrollPageDown: () => {
        const { offset, viewportHeight } = metricsRef.current;
        scrollToOffset(offset + viewportHeight * PAGE_FRACTION);
      },
      /** Scrolls just enough to show `element`, or one edge of a tall one. */
      revealElement: (element, preferredEdge = 'bottom') =>
        element?.measureLayout(contentRef.current, (left, top, width, height) =>
          scrollToOffset(
            calculateRevealOffset(
              metricsRef.current,
              {
                top,
                bottom: top + height,
              },
              preferredEdge,
            ),
          ),
        ),
    };
  }, [isReduceMotionEnabled]);

  const updateMetrics = changes => {
    const metrics = Object.assign(metricsRef.current, changes);
    setOverflowStatus(tracksOverflow ? getOverflowStatus(metrics) : 'fits');
    setIsScrolled(tracksOffset && metrics.offset > 0);
  };

  const containerProps = {
    onLayout: event =>
      updateMetrics({ containerHeight: event.nativeEvent.layout.height }),
  };

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 50,
    // Unlike `onScroll`, this event never results from the app's own scrolling.
    onScrollBeginDrag: endInterval,
    onScroll: event =>
      updateMetrics({ offset: event.nativeEvent.contentOffset.y }),
    onLayout: event =>
      updateMetrics({ viewportHeight: event.nativeEvent.layout.height }),
    onContentSizeChange: (_, contentHeight) => updateMetrics({ contentHeight }),
  };

  return {
    controller,
    contentRef,
    containerProps,
    scrollViewProps,
    overflowStatus,
    isScrolled,
  };
};
