import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useState } from 'react';
import { useClock } from '../../../context/ClockContext';
import { getLateTickConfirmation } from '../../../domain/doses/confirmations';
import {
  LATE_DOSE_DAY_COUNT,
  listPastDoseRows,
} from '../../../domain/doses/history';
import { useDoseTicks } from '../../../hooks/useDoseTicks';
import { useQuery } from '../../../hooks/useQuery';
import { loadDoseRecords } from '../../../queries/doses';
import { groupBySortedKey } from '../../../utils/groups';
import DayList from './DayList';
import LateDoseRow from './LateDoseRow';

const EMPTY_NOTICE = {
  icon: faCheck,
  message: 'There is nothing to check off from the last seven days.',
};

/** The open doses of the last seven days. A row keeps its position after its tick. */
const LateDoseList = ({ sectionChoice }) => {
  const clock = useClock();
  const query = useQuery(loadDoseRecords, {
    currentDate: clock.date,
    pastDayCount: LATE_DOSE_DAY_COUNT,
  });
  const { medications = [], ticks: storedTicks = [] } = query.data ?? {};
  const { ticks, dialog, toggleRow } = useDoseTicks(storedTicks);
  const [pressedKeys, setPressedKeys] = useState([]);
  const listedRows = listPastDoseRows(medications, ticks, clock).filter(
    row => !row.tick || pressedKeys.includes(row.key),
  );
  const days = groupBySortedKey(listedRows, row => row.date)
    .reverse()
    .map(([date, rows]) => ({ date, rows }));

  const handlePressRow = row => {
    setPressedKeys([...pressedKeys, row.key]);
    toggleRow(row, getLateTickConfirmation);
  };

  const renderRow = row => (
    <LateDoseRow
      key={row.key}
      row={row}
      clock={clock}
      onPress={handlePressRow}
    />
  );

  return (
    <>
      <DayList
        sectionChoice={sectionChoice}
        query={query}
        days={days}
        hint="These doses of the last seven days are not checked off. They may still have been taken."
        emptyNotice={EMPTY_NOTICE}
        renderRow={renderRow}
      />
      {dialog}
    </>
  );
};

export default LateDoseList;
