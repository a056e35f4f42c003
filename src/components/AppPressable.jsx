import { useContext, useId } from 'react';
import { Pressable } from 'react-native';
import { MIN_TARGET_SIZE } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';
import { InputLockContext } from '../context/InputLockContext';
import { PressFilterContext } from '../context/PressFilterContext';

/**
 * The base of every control. It requires a screen-reader `label`, keeps the
 * minimum target size, dims while pressed and ignores a repeated touch.
 * `debounce` is one of:
 * - 'standard'
 * - 'call', for a control that dials
 * - 'confirm', for a dialog's confirming button
 * - 'cell', for a key, card or pad that keeps its position on a game board
 * - 'none', for a stepper, a month arrow or a game's Undo
 */
const AppPressable = ({
  label,
  role = 'button',
  debounce = 'standard',
  isBusy = false,
  disabled = false,
  minHeight = MIN_TARGET_SIZE,
  className = '',
  style,
  onPress,
  ...pressableProps
}) => {
  const { isScreenReaderEnabled } = useAppearance();
  const { acceptPress } = useContext(PressFilterContext);
  const isLocked = useContext(InputLockContext);
  const controlId = useId();

  if (!label) {
    throw new Error(`AppPressable requires a label, but got label=${label}`);
  }

  const handlePress = event => {
    // A slow render delays this handler, but not the touch's own `timestamp`.
    const {
      pageX: x,
      pageY: y,
      timestamp: timeMs = performance.now(),
    } = event?.nativeEvent ?? {};
    if (
      isScreenReaderEnabled ||
      acceptPress({ x, y, timeMs, debounce, controlId })
    ) {
      onPress();
    }
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy || isLocked}
      onPress={handlePress}
      className={`active:opacity-70 ${isLocked && !isBusy ? 'opacity-60' : ''} ${className}`}
      style={{ minWidth: MIN_TARGET_SIZE, minHeight, ...style }}
      {...pressableProps}
    />
  );
};

export default AppPressable;
