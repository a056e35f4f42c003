import { useContext } from 'react';
import { Pressable } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/theme';
import { PressFilterContext } from '../context/PressFilterContext';

/**
 * The base of every control. It requires a screen-reader `label`, keeps the
 * minimum target size, dims while pressed and debounces presses. Only a stepper
 * sets `isRepeatable`, which turns the debounce off.
 */
const AppPressable = ({
  label,
  role = 'button',
  isRepeatable = false,
  minHeight = MIN_TARGET_SIZE,
  className = '',
  style,
  onPress,
  ...pressableProps
}) => {
  const acceptPress = useContext(PressFilterContext);

  if (!label) {
    throw new Error(`AppPressable requires a label, but got label=${label}`);
  }

  const handlePress = event => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (isRepeatable || acceptPress({ x, y, timeMs: performance.now() })) {
      onPress();
    }
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      className={`active:opacity-70 ${className}`}
      style={{ minWidth: MIN_TARGET_SIZE, minHeight, ...style }}
      {...pressableProps}
    />
  );
};

export default AppPressable;
