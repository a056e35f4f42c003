import DetailText from '../../../components/DetailText';
import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { useCurrentDate } from '../../../context/ClockContext';
import { parseBirthDate } from '../../../domain/birthDate';
import { saveEmergencyCard } from '../../../operations/emergencyCard';
import { formatDateWithYear } from '../../../utils/dates';
import BirthDateField from './BirthDateField';

// The form holds the birth date as typed text.
const getFormValues = ({ birthDate }) => ({
  birthDate: birthDate ? formatDateWithYear(birthDate) : '',
});

const createFormFields = currentDate => ({
  birthDate: {
    parseInput: (input, { regionCode }) =>
      parseBirthDate(input, { currentDate, regionCode }),
  },
});

const EmergencyCardEditor = () => {
  const currentDate = useCurrentDate();

  return (
    <RecordEditor
      table="emergencyCards"
      title="Your details"
      formFields={createFormFields(currentDate)}
      getFormValues={getFormValues}
      saveOperation={saveEmergencyCard}
    >
      <TextField
        name="name"
        label="Your name"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField currentDate={currentDate} />
      <TextField
        name="allergies"
        label="Allergies"
        hint="If you have none, write “None known.”"
        isOptional
        multiline
        isTall={false}
        autoCorrect={false}
      />
      <TextField
        name="conditions"
        label="Conditions"
        hint="Such as diabetes or a pacemaker"
        isOptional
        multiline
        isTall={false}
      />
      <TextField
        name="doctor"
        label="Doctor"
        hint="Name and phone number"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        name="address"
        label="Home address"
        isOptional
        multiline
        isTall={false}
        autoCapitalize="words"
      />
      <DetailText>
        The card also lists your medications from Health and your contacts from
        Safety.
      </DetailText>
    </RecordEditor>
  );
};

export default EmergencyCardEditor;
