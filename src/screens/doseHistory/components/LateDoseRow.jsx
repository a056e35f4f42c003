import CheckboxRow from '../../../components/CheckboxRow';
import DetailText from '../../../components/DetailText';
import { getSlotDateTime } from '../../../domain/doses/slots';
import {
  formatDayAndTime,
  formatRowTick,
} from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

const LateDoseRow = ({ row, clock, onPress }) => {
  const title = formatMedicationTitle(row);
  const tickText = row.tick && formatRowTick(row.tick, clock);

  return (
    <CheckboxRow
      title={title}
      detail={`Due ${formatTime(row.doseTime)}`}
      label={joinLabelParts(
        title,
        `due ${formatDayAndTime(getSlotDateTime(row), clock.date)}`,
        tickText,
      )}
      isChecked={row.tick !== null}
      onPress={() => onPress(row)}
    >
      {tickText && <DetailText>{tickText}</DetailText>}
    </CheckboxRow>
  );
};

export default LateDoseRow;
