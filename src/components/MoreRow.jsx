import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { View } from 'react-native';
import Button from './Button';

/**
 * The row under an overflowing page. It keeps its height without the button, so
 * that one press too many reaches no other control.
 */
const MoreRow = ({ hasButton, onPress }) => (
  <View className="h-16 items-center justify-center">
    {hasButton && (
      <Button
        label="More"
        accessibilityLabel="More below"
        icon={faArrowDown}
        variant="floating"
        isSmall
        maxScale={1.3}
        className="px-6"
        onPress={onPress}
      />
    )}
  </View>
);

export default MoreRow;
