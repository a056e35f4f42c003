import { useImperativeHandle } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { ScrollContext } from '../context/ScrollContext';
import { useScrollController } from '../hooks/useScrollController';
import ContentColumn from './ContentColumn';
import MoreRow from './MoreRow';
import ScreenFrame from './ScreenFrame';
import StatusBarBackdrop from './StatusBarBackdrop';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/**
 * A scrolling screen. `ref` gets the scroll controller.
 * - `header` is pinned until text grows large, then scrolls with the content.
 * - `banner` replaces it with a full-width element that scrolls. It extends under
 *   the status bar, so it must add the top inset to its own padding.
 * - `footer` is pinned. `hasFooterDivider` sets it apart from a form's buttons.
 * - `hasMoreButton` is for a page that can look complete when it is not.
 */
const Screen = ({
  header,
  banner,
  footer,
  hasFooterDivider,
  hasMoreButton = false,
  className = '',
  children,
  ref,
}) => {
  const { isStacked } = useAppearance();
  const {
    controller,
    contentRef,
    containerProps,
    scrollViewProps,
    overflowStatus,
    isScrolled,
  } = useScrollController({
    tracksOverflow: hasMoreButton,
    tracksOffset: Boolean(banner),
  });
  const hasPinnedHeader = Boolean(header) && !isStacked;
  const isOverflowing = overflowStatus !== 'fits';

  useImperativeHandle(ref, () => controller, [controller]);

  return (
    <ScreenFrame
      header={hasPinnedHeader && header}
      footer={footer}
      hasFooterDivider={hasFooterDivider}
      hasTopInset={!banner}
      // In a dialog, the screen below would show through the row of "More".
      isOpaque={isOverflowing}
    >
      <View {...containerProps} className="flex-1">
        <ScrollView
          {...scrollViewProps}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
        >
          <View ref={contentRef} className="grow">
            {banner}
            <ContentColumn
              className={`grow gap-3.5 pb-3 ${hasPinnedHeader ? 'pt-1.5' : 'pt-3'} ${className}`}
            >
              {isStacked && header}
              <ScrollContext value={controller}>{children}</ScrollContext>
            </ContentColumn>
          </View>
        </ScrollView>
        {isScrolled && <StatusBarBackdrop />}
        {isOverflowing && (
          <MoreRow
            hasButton={overflowStatus === 'moreBelow'}
            onPress={controller.scrollPageDown}
          />
        )}
      </View>
    </ScreenFrame>
  );
};

export default Screen;
