import AppText from '../../../components/AppText';
import CheckboxRow from '../../../components/CheckboxRow';
import DetailText from '../../../components/DetailText';
import NotePreview from '../../../components/NotePreview';
import Photo from '../../../components/Photo';
import { useAppearance } from '../../../context/AppearanceContext';
import {
  formatLatestTick,
  formatRowTick,
} from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { createPreview, joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

/** The checkbox of a row of `listDoseRows`. */
const DoseRow = ({ row, clock, onPress }) => {
  const { isStacked } = useAppearance();
  const { medication, tick, latestTick } = row;
  const title = formatMedicationTitle(row);
  const notes = createPreview(medication?.notes ?? '');
  const tickText = tick && formatRowTick(tick, clock);
  const latestTickText = latestTick && formatLatestTick(latestTick, clock);
  const photo = medication?.photoUri && (
    <Photo photoUri={medication.photoUri} size={isStacked ? 96 : 52} />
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
      {isStacked && photo}
    </CheckboxRow>
  );
};

export default DoseRow;
