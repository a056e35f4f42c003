import { useNavigation } from '@react-navigation/native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import FittedTitle from '../../../components/FittedTitle';
import ListRow from '../../../components/ListRow';
import NotePreview from '../../../components/NotePreview';
import Photo from '../../../components/Photo';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDate } from '../../../context/ClockContext';
import { formatMedicationTitle } from '../../../domain/medications';
import { formatSchedule } from '../../../domain/schedule';
import { createPreview, joinLabelParts } from '../../../utils/text';

// Each includes its gap in the row.
const CHEVRON_WIDTH = 36;
const PHOTO_WIDTH = 78;

const getScheduleColor = ({ frequency }, isFinished) => {
  if (isFinished) {
    return 'foreground-muted';
  }
  return frequency === null ? 'amber' : 'primary';
};

const breakBeforeTimes = text => text.replace(/ (?=\d+:\d\d)/, '\n');

const MedicationCard = ({ medication, isFinished }) => {
  const navigation = useNavigation();
  const { isStacked, isCompact } = useAppearance();
  const currentDate = useCurrentDate();
  const { id, photoUri, times, notes } = medication;
  const title = formatMedicationTitle(medication);
  const scheduleText = formatSchedule(medication, currentDate);
  const preview = createPreview(notes);
  const reservedWidth =
    (isCompact ? 0 : CHEVRON_WIDTH) +
    (photoUri && !isStacked ? PHOTO_WIDTH : 0);

  return (
    <Card isMuted={isFinished}>
      <ListRow
        title={
          <FittedTitle
            text={title}
            variant="button"
            reservedWidth={reservedWidth}
          />
        }
        label={joinLabelParts(
          title,
          isFinished && 'finished',
          scheduleText,
          preview,
        )}
        leading={photoUri && <Photo photoUri={photoUri} size={64} />}
        isLeadingEssential
        isLarge
        onPress={() => navigation.navigate(ROUTES.MEDICATION_EDITOR, { id })}
      >
        <AppText
          weight="semibold"
          color={getScheduleColor(medication, isFinished)}
        >
          {times.length > 1 ? breakBeforeTimes(scheduleText) : scheduleText}
        </AppText>
        <NotePreview text={preview} />
      </ListRow>
    </Card>
  );
};

export default MedicationCard;
