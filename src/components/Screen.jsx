import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import ContentColumn from './ContentColumn';
import ScreenFrame from './ScreenFrame';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/**
 * A scrolling screen. `footer` is pinned. `header` is pinned until text grows
 * large, then scrolls with the content. `ref` gets two scroll methods.
 */
const Screen = ({ header, footer, className = '', children, ref }) => {
  const { isStacked, isReduceMotionEnabled } = useAppearance();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const hasPinnedHeader = Boolean(header) && !isStacked;

  const scrollToOffset = y => {
    scrollViewRef.current?.scrollTo({ y, animated: !isReduceMotionEnabled });
  };

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollToOffset(0),
    scrollToElement: element =>
      element.measureLayout(contentRef.current, (_, y) => scrollToOffset(y)),
  }));

  return (
    <ScreenFrame header={hasPinnedHeader && header} footer={footer}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
      >
        <ContentColumn
          ref={contentRef}
          className={`grow gap-3.5 pb-3 ${hasPinnedHeader ? 'pt-1.5' : 'pt-3'} ${className}`}
        >
          {isStacked && header}
          {children}
        </ContentColumn>
      </ScrollView>
    </ScreenFrame>
  );
};

export default Screen;
