import { useNavigation } from '@react-navigation/native';
import ChoiceButton from '../../../components/ChoiceButton';
import Grid from '../../../components/Grid';
import { useColumnCount } from '../../../hooks/useColumnCount';

const SECTION_LABELS = {
  medications: 'Medications',
  appointments: 'Appointments',
};

/** Its text is smaller than a `ChoiceGroup`'s, so that a 360 pt screen fits one row. */
const SectionChoice = ({ section }) => {
  const navigation = useNavigation();
  const columnCount = useColumnCount(160, 2);

  return (
    <Grid
      role="radiogroup"
      aria-label="Section"
      columnCount={columnCount}
      gap={8}
    >
      {Object.entries(SECTION_LABELS).map(([value, label]) => (
        <ChoiceButton
          key={value}
          role="radio"
          label={label}
          value={value}
          textVariant="detail"
          isSelected={value === section}
          onPress={() => navigation.setParams({ section: value })}
        />
      ))}
    </Grid>
  );
};

export default SectionChoice;
