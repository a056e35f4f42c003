import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import RowGroup from '../../../components/RowGroup';
import { useFocusScopedState } from '../../../hooks/useFocusScopedState';
import { getTimePart } from '../../../utils/dates';
import { getDayPeriod } from '../../../utils/times';
import DoseRow from './DoseRow';
import FinishedGroupHeader from './FinishedGroupHeader';
import GroupHeader from './GroupHeader';
import { formatGroupTitle } from './labels';

const PERIOD_ICONS = {
  morning: faCloudSun,
  afternoon: faSun,
  evening: faMoon,
  night: faMoon,
};

const NO_PRESSED_ROWS = {};

/**
 * The doses of one time. A tick moves nothing until the next visit. Then open
 * rows come first, and a finished group is collapsed unless it `isLast`.
 */
const DoseGroup = ({
  group: { dateTime, status, rows },
  clock,
  isLast,
  onPressRow,
}) => {
  // Whether each row that was pressed in this visit was ticked before it, by key.
  const [initialStates, setInitialStates] =
    useFocusScopedState(NO_PRESSED_ROWS);
  const [isExpanded, setIsExpanded] = useFocusScopedState(false);
  const wasTicked = row => initialStates[row.key] ?? row.tick !== null;
  const isCollapsible =
    status === 'finished' && !isLast && rows.every(wasTicked);
  const orderedRows = [
    ...rows.filter(row => !wasTicked(row)),
    ...rows.filter(wasTicked),
  ];
  const title = formatGroupTitle(dateTime, clock);

  const handlePressRow = row => {
    setInitialStates({ ...initialStates, [row.key]: wasTicked(row) });
    onPressRow(row);
  };

  return (
    <RowGroup>
      {isCollapsible ? (
        <FinishedGroupHeader
          title={title}
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      ) : (
        <GroupHeader
          icon={PERIOD_ICONS[getDayPeriod(getTimePart(dateTime))]}
          title={title}
          isNow={status === 'now'}
        />
      )}
      {(!isCollapsible || isExpanded) &&
        orderedRows.map(row => (
          <DoseRow
            key={row.key}
            row={row}
            clock={clock}
            isPast={status === 'past'}
            onPress={handlePressRow}
          />
        ))}
    </RowGroup>
  );
};

export default DoseGroup;
