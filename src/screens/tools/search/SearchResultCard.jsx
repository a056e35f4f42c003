import { useNavigation } from '@react-navigation/native';
import Clipboard from 'fluentui-emoji/icons/flat/clipboard.svg';
import Calendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import { memo } from 'react';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import NotePreview from '../../../components/NotePreview';
import Tile from '../../../components/Tile';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { useCurrentDate } from '../../../context/ClockContext';
import { formatAppointmentTime } from '../../../domain/appointments';
import { joinLabelParts } from '../../../utils/text';
import { formatTime } from '../../../utils/times';

const RECORD_TYPES = {
  person: { ...TOOLS.people, route: ROUTES.PERSON_EDITOR },
  object: { ...TOOLS.objects, route: ROUTES.OBJECT_EDITOR },
  medication: { ...TOOLS.health, route: ROUTES.MEDICATION_EDITOR },
  note: { ...TOOLS.notes, route: ROUTES.NOTE_EDITOR },
  // Someone who looks up a contact wants its "Call" button, not its editor.
  contact: TOOLS.safety,
  appointment: {
    picture: Calendar,
    accent: 'blue',
    route: ROUTES.APPOINTMENT_EDITOR,
  },
  routineItem: {
    picture: Clipboard,
    accent: 'primary',
    route: ROUTES.ROUTINE_ITEM_EDITOR,
    caption: 'In your daily routine',
  },
};

const SearchResultCard = ({ record, excerpt }) => {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const { id, type, title, startsAt, times, photoUri } = record;
  const { picture, accent, route, caption } = RECORD_TYPES[type];
  const detail = joinLabelParts(
    caption,
    startsAt && formatAppointmentTime(startsAt, currentDate),
    record.detail,
    ...times.map(formatTime),
  );

  return (
    <Card>
      <ListRow
        title={title}
        detail={detail}
        label={joinLabelParts(title, detail, excerpt)}
        leading={
          type === 'person' ? (
            <Avatar name={title} photoUri={photoUri} size={56} />
          ) : (
            <Tile picture={picture} accent={accent} size={56} />
          )
        }
        onPress={() => navigation.navigate(route, { id })}
      >
        <NotePreview text={excerpt} />
      </ListRow>
    </Card>
  );
};

export default memo(SearchResultCard);
