import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useClock } from '../../../context/ClockContext';
import { listNewestTicks } from '../../../database/doseTicks';
import { groupTicksByDate } from '../../../domain/doses/history';
import { useDoseTicks } from '../../../hooks/useDoseTicks';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import DayList from './DayList';
import HistoryRow from './HistoryRow';

const EMPTY_NOTICE = {
  icon: faClockRotateLeft,
  message: 'Doses that you check off on Today will be listed here.',
};

/** Every tick, under the date on which it was made. */
const TickList = ({ sectionChoice }) => {
  const clock = useClock();
  const query = usePagedQuery(listNewestTicks);
  const { ticks, dialog, confirmUntick } = useDoseTicks(query.data ?? []);
  const days = groupTicksByDate(ticks).map(day => ({
    date: day.date,
    rows: day.ticks,
  }));

  const renderRow = tick => (
    <HistoryRow
      key={tick.id}
      tick={tick}
      clock={clock}
      onPress={confirmUntick}
    />
  );

  return (
    <>
      <DayList
        sectionChoice={sectionChoice}
        query={query}
        days={days}
        hint="A dose that is not here may still have been taken. Tap a line to remove it."
        emptyNotice={EMPTY_NOTICE}
        renderRow={renderRow}
        onEndReached={() => query.loadMore(ticks.length)}
      />
      {dialog}
    </>
  );
};

export default TickList;
