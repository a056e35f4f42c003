import { View } from 'react-native';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import FittedTitle from '../../../components/FittedTitle';
import Photo from '../../../components/Photo';
import RowText from '../../../components/RowText';
import { formatAsNeededSummary } from '../../../domain/doses/tickText';
import { formatMedicationTitle } from '../../../domain/medications';
import { useRemainingWidth } from '../../../hooks/useRemainingWidth';
import { formatDoseNotes } from './labels';

// The row's padding and border, the photo and the gap before it.
const NON_TEXT_WIDTH = 110;

const AsNeededRow = ({ row, clock, onPress }) => {
  const { notes, photoUri } = row.medication;
  const title = formatMedicationTitle(row);
  const isPhotoBelow = useRemainingWidth(title) < NON_TEXT_WIDTH;

  return (
    <View className="gap-2.5 px-4 pb-4 pt-3">
      <View className={`gap-3 ${isPhotoBelow ? '' : 'flex-row items-center'}`}>
        <RowText
          title={<FittedTitle text={title} />}
          detail={formatAsNeededSummary(row, clock)}
          className={isPhotoBelow ? '' : 'flex-1'}
        >
          {notes !== '' && <DetailText>{formatDoseNotes(notes)}</DetailText>}
        </RowText>
        {photoUri && <Photo photoUri={photoUri} size={64} />}
      </View>
      <Button
        label="I took this now"
        accessibilityLabel={`I took this now: ${title}`}
        variant="tinted"
        isSmall
        onPress={() => onPress(row)}
      />
    </View>
  );
};

export default AsNeededRow;
