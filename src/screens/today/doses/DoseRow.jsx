import DoseCheckbox from '../../../components/DoseCheckbox';
import {
  formatLatestTick,
  formatRowTick,
} from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createPreview, joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

/** The checkbox of a row of `listDoseRows`. */
const DoseRow = ({ row, clock, onPress }) => {
  const handlePress = useStableCallback(() => onPress(row));
  const { medication, tick, latestTick } = row;
  const title = formatMedicationTitle(row);
  const notes = createPreview(medication?.notes ?? '');
  const tickText = tick && formatRowTick(tick, clock);
  const latestTickText = latestTick && formatLatestTick(latestTick, clock);

  return (
    <DoseCheckbox
      title={title}
      label={joinLabelParts(
        row.doseTime && formatTime(row.doseTime),
        title,
        latestTickText,
        tickText,
        notes,
      )}
      warningText={latestTickText}
      notes={notes}
      tickText={tickText}
      photoUri={medication?.photoUri}
      onPress={handlePress}
    />
  );
};

export default DoseRow;
