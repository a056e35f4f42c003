import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useAppearance } from '../context/AppearanceContext';
import Icon from './Icon';

/** Shows that a row opens something, unless a long word needs its space. */
const RowChevron = () =>
  !useAppearance().isCompact && (
    <Icon icon={faChevronRight} color="foreground-muted" size={22} />
  );

export default RowChevron;
