import DoseCheckbox from '../../../components/DoseCheckbox';
import { getSlotDateTime } from '../../../domain/doses/slots';
import {
  formatDayAndTime,
  formatRowTick,
  formatTick,
} from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

const LateDoseRow = ({ row, clock, onPress }) => {
  const handlePress = useStableCallback(() => onPress(row));
  const title = formatMedicationTitle(row);
  const tickText = row.tick && formatRowTick(row.tick, clock);
  const warningText =
    row.unscheduledTick &&
    `Another dose was checked off ${formatTick(row.unscheduledTick, clock)}`;

  return (
    <DoseCheckbox
      title={title}
      detail={`Due ${formatTime(row.doseTime)}`}
      label={joinLabelParts(
        title,
        `due ${formatDayAndTime(getSlotDateTime(row), clock.date)}`,
        warningText,
        tickText,
      )}
      warningText={warningText}
      tickText={tickText}
      onPress={handlePress}
    />
  );
};

export default LateDoseRow;
