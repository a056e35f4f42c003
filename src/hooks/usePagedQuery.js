import { useState } from 'react';
import { useQuery } from './useQuery';

const INITIAL_LIMIT = 60;

/**
 * Like `useQuery`, and adds `limit` to `parameters`. `loadMore(loadedCount)`
 * doubles the limit if the loaded rows have reached it.
 */
export const usePagedQuery = (query, parameters) => {
  const [limit, setLimit] = useState(INITIAL_LIMIT);

  const loadMore = loadedCount => {
    if (loadedCount >= limit) {
      setLimit(loadedCount * 2);
    }
  };

  return { ...useQuery(query, { ...parameters, limit }), loadMore };
};
