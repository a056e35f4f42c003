import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useState } from 'react';
import DetailText from '../../../components/DetailText';
import ListScreen from '../../../components/ListScreen';
import NoticeCard from '../../../components/NoticeCard';
import QueryError from '../../../components/QueryError';
import { getLateTickConfirmation } from '../../../domain/doses/confirmations';
import {
  LATE_DOSE_DAY_COUNT,
  listPastDoseRows,
} from '../../../domain/doses/history';
import { useClock } from '../../../hooks/useClock';
import { useDoseTicks } from '../../../hooks/useDoseTicks';
import { useQuery } from '../../../hooks/useQuery';
import { loadDoseRecords } from '../../../queries/doses';
import { groupBySortedKey } from '../../../utils/groups';
import DayGroup from './DayGroup';
import LateDoseRow from './LateDoseRow';

const NO_RECORDS = { medications: [], ticks: [] };

/** The open doses of the last seven days. A row stays in place after its tick. */
const LateDoseList = ({ header, listHeader }) => {
  const clock = useClock();
  const { data, error, retry } = useQuery(loadDoseRecords, {
    currentDate: clock.date,
    pastDayCount: LATE_DOSE_DAY_COUNT,
  });
  const records = data ?? NO_RECORDS;
  const { ticks, dialog, toggleRow } = useDoseTicks(records.ticks);
  const [pressedKeys, setPressedKeys] = useState([]);
  const rows = listPastDoseRows(records.medications, ticks, clock).filter(
    row => !row.tick || pressedKeys.includes(row.key),
  );
  const days = groupBySortedKey(rows, row => row.date)
    .reverse()
    .map(([date, dateRows]) => ({ id: date, date, rows: dateRows }));

  const handlePressRow = row => {
    setPressedKeys([...pressedKeys, row.key]);
    toggleRow(row, getLateTickConfirmation);
  };

  const renderDay = day => (
    <DayGroup date={day.date}>
      {day.rows.map(row => (
        <LateDoseRow
          key={row.key}
          row={row}
          clock={clock}
          onPress={handlePressRow}
        />
      ))}
    </DayGroup>
  );

  return (
    <>
      <ListScreen
        header={header}
        listHeader={
          <>
            {listHeader}
            {error && <QueryError onRetry={retry} />}
            {rows.length > 0 && (
              <DetailText>
                These doses of the last seven days are not checked off. They may
                still have been taken.
              </DetailText>
            )}
            {data && rows.length === 0 && (
              <NoticeCard
                icon={faCheck}
                message="There is nothing to check off from the last seven days."
              />
            )}
          </>
        }
        items={days}
        renderItem={renderDay}
      />
      {dialog}
    </>
  );
};

export default LateDoseList;
