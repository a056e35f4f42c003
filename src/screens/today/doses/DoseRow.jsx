import DoseCheckbox from '../../../components/DoseCheckbox';
import {
  formatLatestTick,
  formatRowTick,
} from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';
import { formatDoseNotes } from './labels';

// In the row itself, because a note about the group can be off the screen.
const PAST_DOSE_TEXT = 'Not checked off.\nIt may still have been taken.';

/** The checkbox of a row of `listDoseRows`. */
const DoseRow = ({ row, clock, isPast, onPress }) => {
  const handlePress = useStableCallback(() => onPress(row));
  const { medication, tick, latestTick } = row;
  const title = formatMedicationTitle(row);
  const notes = formatDoseNotes(medication?.notes ?? '');
  const tickText = tick && formatRowTick(tick, clock);
  const latestTickText = latestTick && formatLatestTick(latestTick, clock);
  const cautionText = isPast && !tick ? PAST_DOSE_TEXT : null;

  return (
    <DoseCheckbox
      title={title}
      label={joinLabelParts(
        row.doseTime && formatTime(row.doseTime),
        title,
        cautionText,
        latestTickText,
        tickText,
        notes,
      )}
      cautionText={cautionText}
      warningText={latestTickText}
      notes={notes}
      tickText={tickText}
      photoUri={medication?.photoUri}
      onPress={handlePress}
    />
  );
};

export default DoseRow;
