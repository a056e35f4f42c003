import { View } from 'react-native';
import Button from '../Button';
import PickerButton from './PickerButton';

/** A `PickerButton`, followed by "Remove" if there is a `removeLabel` for the screen reader. */
const RemovableValue = ({ removeLabel, onRemove, ...pickerProps }) => (
  <View className="flex-row flex-wrap items-center justify-end gap-1">
    <PickerButton className="max-w-full grow" {...pickerProps} />
    {removeLabel && (
      <Button
        label="Remove"
        accessibilityLabel={removeLabel}
        variant="link"
        isSmall
        onPress={onRemove}
      />
    )}
  </View>
);

export default RemovableValue;
