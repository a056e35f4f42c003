import QueryError from '../../../components/QueryError';
import { useCurrentDate } from '../../../context/ClockContext';
import { useQuery } from '../../../hooks/useQuery';
import { loadSearchIndex } from '../../../queries/search';
import MatchList from './MatchList';

/** Loads the search index while mounted, and shows the matches of a non-empty `query`. */
const SearchResults = ({ query, onClear }) => {
  const currentDate = useCurrentDate();
  const {
    data: searchIndex,
    error,
    retry,
  } = useQuery(loadSearchIndex, { currentDate });

  if (query === '') {
    return null;
  }
  if (error) {
    return <QueryError onRetry={retry} />;
  }
  return (
    searchIndex && (
      <MatchList searchIndex={searchIndex} query={query} onClear={onClear} />
    )
  );
};

export default SearchResults;
