import { SESSION_LENGTHS_MIN } from '../constants/settings';
import { useAppearance } from '../context/AppearanceContext';
import ChoiceGroup from './ChoiceGroup';

const MIN_COLUMN_WIDTH = 80;
// With less width at text scale 1, a label and its check mark need two lines.
const MIN_SINGLE_LINE_WIDTH = 300;

const SessionLengthChoice = ({ value, onChange }) => {
  const { contentWidth, textScale } = useAppearance();
  const unscaledWidth = contentWidth / textScale;
  const hasTwoLines =
    unscaledWidth >= MIN_COLUMN_WIDTH * SESSION_LENGTHS_MIN.length &&
    unscaledWidth < MIN_SINGLE_LINE_WIDTH;
  const options = SESSION_LENGTHS_MIN.map(lengthMin => ({
    value: lengthMin,
    label: hasTwoLines ? `${lengthMin}\nmin` : `${lengthMin} min`,
    accessibilityLabel: `${lengthMin} minutes`,
  }));

  return (
    <ChoiceGroup
      label="Session length"
      options={options}
      value={value}
      minColumnWidth={MIN_COLUMN_WIDTH}
      onChange={onChange}
    />
  );
};

export default SessionLengthChoice;
