import { FlashList } from '@shopify/flash-list';
import { useAppearance } from '../context/AppearanceContext';
import ContentColumn from './ContentColumn';
import ScreenFrame from './ScreenFrame';

const getItemId = item => item.id;

/**
 * A `Screen` for many `items`, each with an `id`. `listHeader` and `listFooter`
 * scroll with them. Other props go to `FlashList`.
 */
const ListScreen = ({
  header,
  footer,
  listHeader,
  listFooter,
  items,
  renderItem,
  ...listProps
}) => {
  const { isStacked } = useAppearance();
  const hasListHeader = isStacked || Boolean(listHeader);

  return (
    <ScreenFrame header={!isStacked && header} footer={footer}>
      <FlashList
        data={items}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => (
          <ContentColumn className="pb-3">
            {renderItem(item, index)}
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
        {...listProps}
      />
    </ScreenFrame>
  );
};

export default ListScreen;
