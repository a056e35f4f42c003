import { useNavigation } from '@react-navigation/native';
import Pill from 'fluentui-emoji/icons/flat/pill.svg';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import NotePreview from '../../../components/NotePreview';
import Tile from '../../../components/Tile';
import { ROUTES } from '../../../constants/routes';
import { createPreview, joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

const MedicationCard = ({ medication: { id, name, dose, times, notes } }) => {
  const navigation = useNavigation();
  // Notes such as "Sundays only" qualify the times, so they show beside them.
  const preview = createPreview(notes);

  return (
    <Card>
      <ListRow
        title={name}
        detail={dose}
        label={joinLabelParts(name, dose, ...times.map(formatTime), preview)}
        leading={<Tile picture={Pill} accent="rose" size={64} />}
        onPress={() => navigation.navigate(ROUTES.MEDICATION_EDITOR, { id })}
      >
        <NotePreview text={preview} />
        <View className="flex-row flex-wrap gap-x-1.5">
          {times.map(time => (
            <View
              key={time}
              className="mt-1.5 rounded-full bg-primary-tint px-2.5 py-1"
            >
              <AppText variant="detail" weight="bold" color="primary">
                {formatTime(time)}
              </AppText>
            </View>
          ))}
        </View>
      </ListRow>
    </Card>
  );
};

export default MedicationCard;
