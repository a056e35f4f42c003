import { FlashList } from '@shopify/flash-list';
import { useContext } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { PressFilterContext } from '../context/PressFilterContext';
import { useSavedRowReveal } from '../hooks/useSavedRowReveal';
import ContentColumn from './ContentColumn';
import SavedMarker from './SavedMarker';
import ScreenFrame from './ScreenFrame';

const getItemId = item => item.id;

/**
 * A `Screen` for many `items`, each with an `id`. `listHeader` and `listFooter`
 * scroll with them. The item whose record was just saved is marked and scrolled
 * into view. Other props go to `FlashList`.
 */
const ListScreen = ({
  header,
  footer,
  listHeader,
  listFooter,
  items,
  renderItem,
  onEndReached,
  ...listProps
}) => {
  const { isStacked } = useAppearance();
  const { endInterval } = useContext(PressFilterContext);
  const revealProps = useSavedRowReveal(items, onEndReached);
  const hasListHeader = isStacked || Boolean(listHeader);

  return (
    <ScreenFrame header={!isStacked && header} footer={footer}>
      <FlashList
        {...revealProps}
        data={items}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => (
          <ContentColumn className="pb-3">
            <SavedMarker id={item.id}>{renderItem(item, index)}</SavedMarker>
          </ContentColumn>
        )}
        ListHeaderComponent={
          <ContentColumn
            className={`gap-3.5 pt-3 ${hasListHeader ? 'pb-3.5' : ''}`}
          >
            {isStacked && header}
            {listHeader}
          </ContentColumn>
        }
        ListFooterComponent={
          listFooter ? (
            <ContentColumn className="gap-3 pb-3">{listFooter}</ContentColumn>
          ) : null
        }
        // Otherwise a record that is added first lands above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        // About one row beyond the screen. Each further row delays the opening.
        drawDistance={100}
        keyboardShouldPersistTaps="handled"
        persistentScrollbar
        onScrollBeginDrag={endInterval}
        onEndReached={onEndReached}
        {...listProps}
      />
    </ScreenFrame>
  );
};

export default ListScreen;
