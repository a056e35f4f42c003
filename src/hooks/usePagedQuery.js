import { useState } from 'react';
import { useQuery } from './useQuery';

const PAGE_SIZE = 60;

/**
 * Like `useQuery`, and adds `limit` to `parameters`. `loadMore(loadedCount)`
 * raises the limit if the loaded rows have reached it.
 */
export const usePagedQuery = (query, parameters) => {
  const [limit, setLimit] = useState(PAGE_SIZE);

  const loadMore = loadedCount => {
    if (loadedCount >= limit) {
      setLimit(loadedCount + PAGE_SIZE);
    }
  };

  return { ...useQuery(query, { ...parameters, limit }), loadMore };
};
