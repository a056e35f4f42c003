import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import DetailText from '../../../components/DetailText';
import ListScreen from '../../../components/ListScreen';
import NoticeCard from '../../../components/NoticeCard';
import QueryError from '../../../components/QueryError';
import { listNewestTicks } from '../../../database/doseTicks';
import { groupTicksByDate } from '../../../domain/doses/history';
import { useClock } from '../../../hooks/useClock';
import { useDoseTicks } from '../../../hooks/useDoseTicks';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import DayGroup from './DayGroup';
import HistoryRow from './HistoryRow';

const NO_TICKS = [];

/** Every tick, under the date on which it was made. */
const TickList = ({ header, listHeader }) => {
  const clock = useClock();
  const { data, error, retry, loadMore } = usePagedQuery(listNewestTicks);
  const { ticks, dialog, confirmUntick } = useDoseTicks(data ?? NO_TICKS);

  const renderDay = day => (
    <DayGroup date={day.date}>
      {day.ticks.map(tick => (
        <HistoryRow
          key={tick.id}
          tick={tick}
          clock={clock}
          onPress={confirmUntick}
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
            {ticks.length > 0 && (
              <DetailText>Tap a line to remove its check mark.</DetailText>
            )}
            {data?.length === 0 && (
              <NoticeCard
                icon={faClockRotateLeft}
                message="Doses that you check off on Today will be listed here."
              />
            )}
          </>
        }
        listFooter={
          ticks.length > 0 && (
            <DetailText>
              This lists what was checked off. A dose that is not here may still
              have been taken.
            </DetailText>
          )
        }
        items={groupTicksByDate(ticks).map(day => ({ ...day, id: day.date }))}
        onEndReached={() => loadMore(ticks.length)}
        renderItem={renderDay}
      />
      {dialog}
    </>
  );
};

export default TickList;
