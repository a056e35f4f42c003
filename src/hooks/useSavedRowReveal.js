import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSavedRecordId } from '../store/editorSlice';

/**
 * Returns the `FlashList` props that scroll the record that was just saved into
 * view. While `items` lacks that record, it asks `loadMore` for the next page.
 */
export const useSavedRowReveal = (items, loadMore) => {
  const isFocused = useIsFocused();
  const savedRecordId = useSelector(selectSavedRecordId);
  const listRef = useRef(null);
  const [hasLayout, setHasLayout] = useState(false);
  const isRevealing = isFocused && hasLayout && savedRecordId !== null;
  const savedIndex = isRevealing
    ? (items ?? []).findIndex(item => item.id === savedRecordId)
    : -1;

  useEffect(() => {
    if (isRevealing && savedIndex === -1) {
      loadMore?.();
    }
  }, [isRevealing, savedIndex, loadMore]);

  useEffect(() => {
    if (savedIndex === -1) {
      return;
    }
    // The rows at `startIndex` and `endIndex` can be partly hidden.
    const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
    if (savedIndex <= startIndex || savedIndex >= endIndex) {
      listRef.current.scrollToIndex({ index: savedIndex, viewPosition: 0.5 });
    }
  }, [savedIndex]);

  return { ref: listRef, onLoad: () => setHasLayout(true) };
};
