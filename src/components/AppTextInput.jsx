import { useState } from 'react';
import { TextInput } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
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
  className = '',
  onBlur,
  ...inputProps
}) => {
  const { colors } = useAppearance();
  const { lineHeight, ...fontStyle } = useTextStyle({
    variant,
    color: 'foreground',
  });
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      multiline={multiline}
      textAlignVertical={multiline ? 'top' : 'center'}
      placeholderTextColor={colors['foreground-muted']}
      cursorColor={colors.primary}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      className={`min-h-16 rounded-[18px] border-2 bg-surface px-4 py-4 ${getBorderClass(hasError, isFocused)} ${className}`}
      // iOS draws single-line text off center when it has a `lineHeight`.
      style={multiline ? { ...fontStyle, lineHeight } : fontStyle}
      {...inputProps}
    />
  );
};

export default AppTextInput;
