import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { countLaterVisits } from '../../../database/appointments';
import { listPastTimeWarnings } from '../../../domain/appointments';
import { SERIES_FIELDS } from '../../../domain/appointmentSeries';
import { useQuery } from '../../../hooks/useQuery';
import {
  deleteRemainingVisits,
  saveAppointment,
} from '../../../operations/appointments';
import { getLocalDateTime } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import RecurrenceFields from './RecurrenceFields';
import StartsAtField from './StartsAtField';

const findSaveWarnings = async (transaction, { record }) =>
  listPastTimeWarnings(record, getLocalDateTime());

const AppointmentEditor = ({ route }) => {
  const { data: laterVisitCount } = useQuery(countLaterVisits, {
    id: route.params?.id ?? null,
  });
  const laterVisitsText = formatCount(laterVisitCount, 'later visit');
  const seriesProps = laterVisitCount > 0 && {
    deleteMessage: `“Delete” removes only this visit and keeps the ${laterVisitsText}.`,
    extraDeleteChoice: {
      label: `Delete this and ${laterVisitsText}`,
      operation: deleteRemainingVisits,
    },
  };

  return (
    <RecordEditor
      table="appointments"
      formFields={SERIES_FIELDS}
      saveOperation={saveAppointment}
      findSaveWarnings={findSaveWarnings}
      {...seriesProps}
    >
      <TextField name="title" label="Title" hint="Such as an eye check" />
      <StartsAtField />
      <RecurrenceFields />
      <TextField name="place" label="Place" isOptional autoCapitalize="words" />
      <TextField name="notes" label="Notes" isOptional multiline />
    </RecordEditor>
  );
};

export default AppointmentEditor;
