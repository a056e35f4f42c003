import CardIndex from 'fluentui-emoji/icons/flat/card-index.svg';
import CheckMarkButton from 'fluentui-emoji/icons/flat/check-mark-button.svg';
import FramedPicture from 'fluentui-emoji/icons/flat/framed-picture.svg';
import Key from 'fluentui-emoji/icons/flat/key.svg';
import Memo from 'fluentui-emoji/icons/flat/memo.svg';
import OldWoman from 'fluentui-emoji/icons/flat/old-woman-medium-light.svg';
import Pill from 'fluentui-emoji/icons/flat/pill.svg';
import PuzzlePiece from 'fluentui-emoji/icons/flat/puzzle-piece.svg';
import RunningShoe from 'fluentui-emoji/icons/flat/running-shoe.svg';
import SpiralCalendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import Telephone from 'fluentui-emoji/icons/flat/telephone.svg';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import Picture from '../../../components/Picture';
import { useAppearance } from '../../../context/AppearanceContext';

const PICTURES_BY_PART = {
  people: OldWoman,
  objectPlaces: Key,
  medications: Pill,
  appointments: SpiralCalendar,
  notes: Memo,
  emergencyContacts: Telephone,
  routineItems: RunningShoe,
  photos: FramedPicture,
  doseTicks: CheckMarkButton,
  gameResults: PuzzlePiece,
};

/** `counts` is a result of `compareRecordCounts`. */
const ContentsCard = ({ counts }) => {
  const { isCompact } = useAppearance();

  return (
    <Card className="gap-3 p-4">
      {counts.map(({ part, text, count, replacedCount }) => (
        <View key={part} className="flex-row items-center gap-3.5">
          {!isCompact && (
            <Picture source={PICTURES_BY_PART[part] ?? CardIndex} size={32} />
          )}
          <View className="flex-1">
            <AppText>{text}</AppText>
            {replacedCount > count && (
              <DetailText>{`This phone has ${replacedCount} now`}</DetailText>
            )}
          </View>
        </View>
      ))}
      {counts.length === 0 && (
        <AppText>This backup holds only settings.</AppText>
      )}
    </Card>
  );
};

export default ContentsCard;
