import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

/** A small picture of an answer button, for a game's miniature. */
const MiniatureChip = ({ text, isSelected = false }) => (
  <View
    className={`h-11 flex-row items-center justify-center gap-1.5 rounded-2xl border-2 px-3 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
  >
    {isSelected && <Icon icon={faCheck} color="surface" size={16} />}
    <AppText
      variant="detail"
      weight="bold"
      maxScale={1}
      color={isSelected ? 'surface' : 'foreground'}
    >
      {text}
    </AppText>
  </View>
);

export default MiniatureChip;
