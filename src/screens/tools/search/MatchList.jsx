import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import NoticeCard from '../../../components/NoticeCard';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { searchRecords } from '../../../domain/search/searchRecords';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatCount } from '../../../utils/text';
import SearchResultCard from './SearchResultCard';

const PAGE_SIZE = 8;

const STATUS_MESSAGES = {
  partial: 'No exact match. Closest to your words:',
  similar: 'No exact match.\nDid you mean:',
  incomplete: "Keep typing the name of what you're looking for.",
  none: 'Nothing matches that.\nTry another word.',
};

const MatchList = ({ searchIndex, query, onClear }) => {
  const currentDateTime = useCurrentDateTime();
  const [expansion, setExpansion] = useState(null);
  const visibleCount = expansion?.query === query ? expansion.count : PAGE_SIZE;
  const { status, matches, terms } = searchRecords(
    searchIndex,
    query,
    currentDateTime,
  );
  const message =
    STATUS_MESSAGES[status] ?? formatCount(matches.length, 'match', 'matches');

  useAnnouncement(message);

  if (matches.length === 0) {
    return (
      <NoticeCard icon={faMagnifyingGlass} accent="blue" message={message}>
        <Button label="Show all tools" variant="secondary" onPress={onClear} />
      </NoticeCard>
    );
  }
  return (
    <>
      {status === 'exact' ? (
        <DetailText>{message}</DetailText>
      ) : (
        <AppText variant="notice" color="amber">
          {message}
        </AppText>
      )}
      {matches.slice(0, visibleCount).map(({ table, record }) => (
        <SearchResultCard
          key={`${table}:${record.id}`}
          table={table}
          record={record}
          terms={terms}
        />
      ))}
      {matches.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() =>
            setExpansion({ query, count: visibleCount + PAGE_SIZE })
          }
        />
      )}
    </>
  );
};

export default MatchList;
