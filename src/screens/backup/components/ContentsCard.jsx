import FramedPicture from 'fluentui-emoji/icons/flat/framed-picture.svg';
import PuzzlePiece from 'fluentui-emoji/icons/flat/puzzle-piece.svg';
import RunningShoe from 'fluentui-emoji/icons/flat/running-shoe.svg';
import SpiralCalendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Heading from '../../../components/Heading';
import Picture from '../../../components/Picture';
import RowGroup from '../../../components/RowGroup';
import { TOOLS } from '../../../constants/tools';
import { useAppearance } from '../../../context/AppearanceContext';
import { summarizeRecords } from '../../../domain/backup/summarizeRecords';
import { useAccessibilityFocus } from '../../../hooks/useAccessibilityFocus';
import { formatLocalDate } from '../../../utils/dates';

const PICTURES_BY_KIND = {
  people: TOOLS.people.picture,
  photos: FramedPicture,
  objects: TOOLS.objects.picture,
  medications: TOOLS.health.picture,
  appointments: SpiralCalendar,
  notes: TOOLS.notes.picture,
  contacts: TOOLS.safety.picture,
  routineItems: RunningShoe,
  gameResults: PuzzlePiece,
};

const ContentsCard = ({ backup }) => {
  const { isCompact } = useAppearance();
  const headingRef = useAccessibilityFocus();
  const summary = summarizeRecords(backup.records);

  return (
    <RowGroup>
      <Heading ref={headingRef} variant="button" className="p-4">
        {`Saved on\n${formatLocalDate(backup.createdDate, 'MMMM d, yyyy')}`}
      </Heading>
      <View className="gap-3 p-4">
        {summary.map(({ kind, text }) => (
          <View key={kind} className="flex-row items-center gap-3.5">
            {!isCompact && (
              <Picture source={PICTURES_BY_KIND[kind]} size={32} />
            )}
            <AppText className="flex-1">{text}</AppText>
          </View>
        ))}
        {summary.length === 0 && (
          <AppText>This backup holds only settings.</AppText>
        )}
      </View>
    </RowGroup>
  );
};

export default ContentsCard;
