import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import Button from '../Button';

const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: faCamera },
  { source: 'library', label: 'Choose photo', icon: faImage },
];

const PhotoSourceButtons = ({ onPick }) =>
  SOURCES.map(({ source, label, icon }) => (
    <Button
      key={source}
      label={label}
      icon={icon}
      variant="tinted"
      isSmall
      onPress={() => onPick(source)}
    />
  ));

export default PhotoSourceButtons;
