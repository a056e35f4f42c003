import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import AppText from '../../../components/AppText';
import RowGroup from '../../../components/RowGroup';
import { useClock } from '../../../context/ClockContext';
import { listAsNeededRows } from '../../../domain/doses/asNeeded';
import {
  getAsNeededConfirmation,
  getTickConfirmation,
} from '../../../domain/doses/confirmations';
import { listDoseGroups } from '../../../domain/doses/doseGroups';
import { findNextDoseDateTime } from '../../../domain/doses/nextDose';
import { countUnscheduledMedications } from '../../../domain/medications';
import { useDoseTicks } from '../../../hooks/useDoseTicks';
import { useHasPainted } from '../../../hooks/useHasPainted';
import AsNeededRow from './AsNeededRow';
import DoseGroup from './DoseGroup';
import DoseRow from './DoseRow';
import DoseSectionFrame from './DoseSectionFrame';
import GroupHeader from './GroupHeader';
import { formatNextDose, isAfterMidnight } from './labels';
import UnscheduledNotice from './UnscheduledNotice';

/** Returns the groups up to the first open one, which ends the first screen. */
const listLeadingGroups = groups => {
  const openIndex = groups.findIndex(({ status }) => status !== 'finished');
  return openIndex === -1 ? groups : groups.slice(0, openIndex + 1);
};

const DoseSection = ({ doseRecords: { medications, ticks: storedTicks } }) => {
  const clock = useClock();
  const hasPainted = useHasPainted();
  const { ticks, dialog, toggleRow } = useDoseTicks(storedTicks);
  const groups = listDoseGroups(medications, ticks, clock);
  const asNeeded = listAsNeededRows(medications, ticks, clock);
  const hasAsNeeded = asNeeded.rows.length + asNeeded.tickRows.length > 0;
  const unscheduledCount = countUnscheduledMedications(
    medications,
    clock.dateTime,
  );
  const nextDoseDateTime =
    isAfterMidnight(clock.dateTime) &&
    findNextDoseDateTime(medications, ticks, clock);

  const handlePressRow = row => toggleRow(row, getTickConfirmation);

  const handlePressAsNeeded = row => toggleRow(row, getAsNeededConfirmation);

  return (
    <>
      {(groups.length > 0 || hasAsNeeded || unscheduledCount > 0) && (
        <DoseSectionFrame clock={clock}>
          {(hasPainted ? groups : listLeadingGroups(groups)).map(group => (
            <DoseGroup
              key={group.dateTime}
              group={group}
              clock={clock}
              isLast={group === groups.at(-1)}
              onPressRow={handlePressRow}
            />
          ))}
          {nextDoseDateTime && (
            <AppText color="foreground-muted" className="text-center">
              {formatNextDose(nextDoseDateTime, clock)}
            </AppText>
          )}
          {hasPainted && hasAsNeeded && (
            <RowGroup>
              <GroupHeader icon={faPills} title="As needed" />
              {asNeeded.rows.map(row => (
                <AsNeededRow
                  key={row.medicationId}
                  row={row}
                  clock={clock}
                  onPress={handlePressAsNeeded}
                />
              ))}
              {asNeeded.tickRows.map(row => (
                <DoseRow
                  key={row.key}
                  row={row}
                  clock={clock}
                  onPress={handlePressRow}
                />
              ))}
            </RowGroup>
          )}
          {unscheduledCount > 0 && (
            <UnscheduledNotice medicationCount={unscheduledCount} />
          )}
        </DoseSectionFrame>
      )}
      {dialog}
    </>
  );
};

export default DoseSection;
