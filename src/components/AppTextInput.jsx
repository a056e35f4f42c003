import { useContext, useEffect, useRef, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { InputLockContext } from '../context/InputLockContext';
import { PressFilterContext } from '../context/PressFilterContext';
import { ScrollContext } from '../context/ScrollContext';
import { useTextStyle } from '../hooks/useTextStyle';

const getBorderClass = (hasError, isFocused) => {
  if (hasError) {
    return 'border-danger';
  }
  return isFocused ? 'border-primary' : 'border-outline';
};

const AppTextInput = ({
  label,
  variant = 'body',
  hasError = false,
  multiline = false,
  isTall = false,
  className = '',
  onFocus,
  onChangeText,
  ...inputProps
}) => {
  const { colors, isShortScreen } = useAppearance();
  const { revealElement } = useContext(ScrollContext);
  const { endInterval } = useContext(PressFilterContext);
  const isLocked = useContext(InputLockContext);
  const { lineHeight, ...fontStyle } = useTextStyle({
    variant,
    color: 'foreground',
  });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  // Long text shows in full for reading, and fits above the keyboard for typing.
  const focusedMaxHeight = isShortScreen ? 192 : 240;
  const multilineStyle = {
    ...fontStyle,
    lineHeight,
    maxHeight: isFocused ? focusedMaxHeight : undefined,
  };

  // iOS does not scroll a focused multiline input clear of the keyboard.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const revealInput = () => revealElement(inputRef.current);
    revealInput();
    const subscription = Keyboard.addListener('keyboardDidShow', revealInput);
    return () => subscription.remove();
  }, [isFocused, revealElement]);

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };

  const handleChangeText = text => {
    // A keystroke can arrive before the native view receives `editable`.
    if (!isLocked) {
      endInterval();
      onChangeText(text);
    }
  };

  return (
    <TextInput
      ref={inputRef}
      aria-label={label}
      allowFontScaling={false}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      placeholderTextColor={colors['foreground-muted']}
      cursorColor={colors.primary}
      editable={!isLocked}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
      onLayout={() => isFocused && revealElement(inputRef.current)}
      className={`${isTall ? 'min-h-36' : 'min-h-16'} rounded-[18px] border-2 px-4 py-4 ${getBorderClass(hasError, isFocused)} ${isLocked ? 'bg-inset' : 'bg-surface'} ${className}`}
      // iOS draws single-line text off center when it has a `lineHeight`.
      style={multiline ? multilineStyle : fontStyle}
      {...inputProps}
    />
  );
};

export default AppTextInput;
