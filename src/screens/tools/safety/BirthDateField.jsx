import TextField from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';
import { useServices } from '../../../context/ServicesContext';
import {
  formatBirthDateWithAge,
  parseBirthDate,
} from '../../../domain/birthDate';

/** A typed date. Once it parses, its hint spells it out, so a swapped month shows. */
const BirthDateField = ({ currentDate }) => {
  const { locale } = useServices();
  const { value: text } = useFormField('birthDate');
  const { value: birthDate } = parseBirthDate(text, {
    currentDate,
    regionCode: locale.getRegionCode(),
  });

  return (
    <TextField
      name="birthDate"
      label="Date of birth"
      hint={
        birthDate
          ? formatBirthDateWithAge(birthDate, currentDate)
          : 'Month, day and year'
      }
      isOptional
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
};

export default BirthDateField;
