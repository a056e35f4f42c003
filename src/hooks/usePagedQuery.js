import { useCallback, useState } from 'react';
import { useQuery } from './useQuery';

const PAGE_SIZE = 60;

/**
 * Like `useQuery`, for `query(transaction, { currentDate, limit })`. The added
 * `loadMore(loadedCount)` raises the limit if the loaded rows have reached it.
 */
export const usePagedQuery = query => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const limitedQuery = useCallback(
    (transaction, currentDate) => query(transaction, { currentDate, limit }),
    [query, limit],
  );

  const loadMore = loadedCount => {
    if (loadedCount >= limit) {
      setLimit(loadedCount + PAGE_SIZE);
    }
  };

  return { ...useQuery(limitedQuery), loadMore };
};
