import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { ROUTES } from '../constants/routes';
import { useCurrentDateTime } from '../context/ClockContext';
import {
  formatAppointmentTime,
  isPastAppointment,
} from '../domain/appointments';
import { formatLocalDate, getDatePart } from '../utils/dates';
import { joinLabelParts } from '../utils/text';
import AppText from './AppText';
import Card from './Card';
import DetailText from './DetailText';
import ListRow from './ListRow';

const AppointmentCard = ({ appointment }) => {
  const navigation = useNavigation();
  const currentDateTime = useCurrentDateTime();
  const { id, title, startsAt, place } = appointment;
  const isPast = isPastAppointment(appointment, currentDateTime);
  const timeText = formatAppointmentTime(
    startsAt,
    getDatePart(currentDateTime),
  );
  const detail = isPast ? `Past: ${timeText}` : timeText;
  const tileTextProps = {
    weight: 'bold',
    color: isPast ? 'neutral' : 'blue',
    maxScale: 1,
  };

  const dateTile = (
    <View
      className={`h-16 w-16 items-center justify-center rounded-[18px] ${isPast ? 'bg-transparent' : 'bg-blue-tint'}`}
    >
      <AppText variant="detail" {...tileTextProps}>
        {formatLocalDate(getDatePart(startsAt), 'MMM')}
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
        detail={detail}
        label={joinLabelParts(title, detail, place)}
        leading={dateTile}
        onPress={() => navigation.navigate(ROUTES.APPOINTMENT_EDITOR, { id })}
      >
        {place !== '' && <DetailText>{place}</DetailText>}
      </ListRow>
    </Card>
  );
};

export default AppointmentCard;
