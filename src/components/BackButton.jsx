import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import Button from './Button';

const BackButton = ({ onPress }) => (
  <Button
    label="Back"
    icon={faArrowLeft}
    variant="raised"
    isSmall
    onPress={onPress}
  />
);

export default BackButton;
