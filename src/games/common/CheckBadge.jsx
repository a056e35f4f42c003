import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import FadeIn from '../../components/FadeIn';
import Icon from '../../components/Icon';

/** Marks the top right corner of its parent. `isOnEdge` keeps it clear of text. */
const CheckBadge = ({ isOnEdge = false }) => (
  <View
    className={`absolute ${isOnEdge ? '-right-1 -top-2' : 'right-1 top-1'}`}
  >
    <FadeIn className="h-6 w-6 items-center justify-center rounded-full border border-surface bg-primary">
      <Icon icon={faCheck} color="on-primary" size={14} />
    </FadeIn>
  </View>
);

export default CheckBadge;
