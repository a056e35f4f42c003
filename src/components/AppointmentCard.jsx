import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useCurrentDateTime } from '../context/ClockContext';
import {
  formatAppointmentStatus,
  isPastAppointment,
} from '../domain/appointments';
import {
  formatFullDate,
  formatLocalDate,
  formatMonthDay,
  getDatePart,
} from '../utils/dates';
import { joinLabelParts } from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import DetailText from './DetailText';
import ListRow from './ListRow';
import NotePreview from './NotePreview';

const AppointmentCard = ({ appointment, onPress }) => {
  const { isStacked } = useAppearance();
  const currentDateTime = useCurrentDateTime();
  const { title, startsAt, place, notes } = appointment;
  const isPast = isPastAppointment(appointment, currentDateTime);
  const tileTextProps = {
    weight: 'bold',
    color: isPast ? 'neutral' : 'blue',
    maxScale: 1,
  };

  const formatStart = formatDate =>
    formatAppointmentStatus(appointment, currentDateTime, formatDate);

  const dateTile = (
    <View
      className={`h-16 w-16 items-center justify-center rounded-[18px] ${isPast ? 'bg-surface' : 'bg-blue-tint'}`}
    >
      <AppText variant="detail" className="-mb-1" {...tileTextProps}>
        {formatLocalDate(getDatePart(startsAt), 'EEE')}
      </AppText>
      <AppText variant="heading" {...tileTextProps}>
        {formatLocalDate(getDatePart(startsAt), 'd')}
      </AppText>
    </View>
  );

  return (
    <Card isMuted={isPast}>
      <ListRow
        title={title}
        // The tile states the weekday, unless a stacked row hides it.
        detail={formatStart(isStacked ? formatFullDate : formatMonthDay)}
        label={joinLabelParts(title, formatStart(formatFullDate), place, notes)}
        leading={dateTile}
        onPress={onPress}
      >
        {place !== '' && <DetailText>{place}</DetailText>}
        <NotePreview text={notes} />
      </ListRow>
    </Card>
  );
};

export default AppointmentCard;
