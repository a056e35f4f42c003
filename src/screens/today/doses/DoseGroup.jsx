import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faSun } from '@fortawesome/free-solid-svg-icons/faSun';
import DetailText from '../../../components/DetailText';
import RowGroup from '../../../components/RowGroup';
import { getTimePart } from '../../../utils/dates';
import { getDayPeriod } from '../../../utils/times';
import DoseRow from './DoseRow';
import FinishedGroupHeader from './FinishedGroupHeader';
import GroupHeader from './GroupHeader';
import { formatGroupTitle, formatOpenNote } from './labels';
import { useVisitFlag } from './useVisitFlag';

const PERIOD_ICONS = {
  morning: faCloudSun,
  afternoon: faSun,
  evening: faMoon,
  night: faMoon,
};

/** The doses of one time. A finished group collapses on the next visit, unless it `isLast`. */
const DoseGroup = ({
  group: { dateTime, status, rows },
  clock,
  isLast,
  onPressRow,
}) => {
  const [wasTicked, setWasTicked] = useVisitFlag();
  const [isExpanded, setIsExpanded] = useVisitFlag();
  const isCollapsible = status === 'finished' && !isLast && !wasTicked;
  const title = formatGroupTitle(dateTime, clock);

  const handlePressRow = row => {
    if (!row.tick) {
      setWasTicked(true);
    }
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
        rows.map(row => (
          <DoseRow
            key={row.key}
            row={row}
            clock={clock}
            onPress={handlePressRow}
          />
        ))}
      {status === 'past' && (
        <DetailText weight="semibold" className="px-4 py-3">
          {formatOpenNote(rows)}
        </DetailText>
      )}
    </RowGroup>
  );
};

export default DoseGroup;
