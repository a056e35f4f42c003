import { SESSION_LENGTHS_MIN } from '../constants/settings';
import ChoiceGroup from './ChoiceGroup';

const OPTIONS = SESSION_LENGTHS_MIN.map(lengthMin => ({
  value: lengthMin,
  label: `${lengthMin} min`,
  accessibilityLabel: `${lengthMin} minutes`,
}));

const SessionLengthChoice = ({ value, onChange }) => (
  <ChoiceGroup
    label="Session length"
    options={OPTIONS}
    value={value}
    minColumnWidth={80}
    onChange={onChange}
  />
);

export default SessionLengthChoice;
