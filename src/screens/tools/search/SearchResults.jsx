import MagnifyingGlass from 'fluentui-emoji/icons/flat/magnifying-glass-tilted-left.svg';
import { useState } from 'react';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import NoticeCard from '../../../components/NoticeCard';
import QueryError from '../../../components/QueryError';
import { listSearchRecords } from '../../../database/searchRecords';
import {
  createSearchEntry,
  findExcerpt,
  searchEntries,
} from '../../../domain/search';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useQuery } from '../../../hooks/useQuery';
import { formatCount } from '../../../utils/text';
import SearchResultCard from './SearchResultCard';

const PAGE_SIZE = 10;

const loadSearchEntries = async transaction =>
  (await listSearchRecords(transaction)).map(createSearchEntry);

const SearchResults = ({ query, onClear }) => {
  const { data: entries, error, retry } = useQuery(loadSearchEntries);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const records = entries && searchEntries(entries, query);
  const countText = records && formatCount(records.length, 'match', 'matches');

  useAnnouncement(countText);

  if (!records) {
    return error && <QueryError onRetry={retry} />;
  }
  if (records.length === 0) {
    return (
      <NoticeCard
        picture={MagnifyingGlass}
        accent="blue"
        message="Nothing matches that. Try a shorter word."
      >
        <Button label="Show all tools" variant="secondary" onPress={onClear} />
      </NoticeCard>
    );
  }
  return (
    <>
      <DetailText>{countText}</DetailText>
      {records.slice(0, visibleCount).map(record => (
        <SearchResultCard
          key={`${record.type}:${record.id}`}
          record={record}
          excerpt={findExcerpt(record.notes, query)}
        />
      ))}
      {records.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
};

export default SearchResults;
