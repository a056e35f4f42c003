import AppText from '../../../components/AppText';
import CheckboxRow from '../../../components/CheckboxRow';
import DetailText from '../../../components/DetailText';
import NotePreview from '../../../components/NotePreview';
import Photo from '../../../components/Photo';
import {
  formatLatestTick,
  formatRowTick,
} from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { createPreview, joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

/** The checkbox of a row of `listDoseRows`. */
const DoseRow = ({ row, clock, onPress }) => {
  const { medication, tick, latestTick } = row;
  const title = formatMedicationTitle(row);
  const notes = createPreview(medication?.notes ?? '');
  const tickText = tick && formatRowTick(tick, clock);
  const latestTickText = latestTick && formatLatestTick(latestTick, clock);
  const photo = medication?.photoUri && (
    <Photo photoUri={medication.photoUri} size={64} />
  );

  return (
    <CheckboxRow
      title={title}
      label={joinLabelParts(
        row.doseTime && formatTime(row.doseTime),
        title,
        latestTickText,
        tickText,
        notes,
      )}
      trailing={photo}
      isTrailingEssential
      isChecked={tick !== null}
      onPress={() => onPress(row)}
    >
      {latestTickText && (
        <AppText variant="detail" weight="bold" color="amber">
          {latestTickText}
        </AppText>
      )}
      <NotePreview text={notes} />
      {tickText && <DetailText>{tickText}</DetailText>}
    </CheckboxRow>
  );
};

export default DoseRow;
