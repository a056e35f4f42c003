import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { useImperativeHandle } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { ScrollContext } from '../context/ScrollContext';
import { useScrollController } from '../hooks/useScrollController';
import Button from './Button';
import ContentColumn from './ContentColumn';
import ScreenFrame from './ScreenFrame';

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/**
 * A scrolling screen. `footer` is pinned. `header` is pinned until text grows
 * large, then scrolls with the content. `hasMoreButton` is for a screen whose
 * choices can be below the visible area. `ref` gets the scroll controller.
 */
const Screen = ({
  header,
  footer,
  hasMoreButton = false,
  className = '',
  children,
  ref,
}) => {
  const { isStacked } = useAppearance();
  const { controller, contentRef, scrollViewProps, hasMoreBelow } =
    useScrollController(hasMoreButton);
  const hasPinnedHeader = Boolean(header) && !isStacked;

  useImperativeHandle(ref, () => controller, [controller]);

  return (
    <ScreenFrame header={hasPinnedHeader && header} footer={footer}>
      <View className="flex-1">
        <ScrollView
          {...scrollViewProps}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          persistentScrollbar
        >
          <ContentColumn
            ref={contentRef}
            className={`grow gap-3.5 pb-3 ${hasPinnedHeader ? 'pt-1.5' : 'pt-3'} ${className}`}
          >
            {isStacked && header}
            <ScrollContext value={controller}>{children}</ScrollContext>
          </ContentColumn>
        </ScrollView>
        {hasMoreBelow && (
          <Button
            label="More"
            accessibilityLabel="More below"
            icon={faArrowDown}
            variant="floating"
            isSmall
            maxScale={1}
            className="absolute bottom-1 right-2"
            onPress={controller.scrollPageDown}
          />
        )}
      </View>
    </ScreenFrame>
  );
};

export default Screen;
