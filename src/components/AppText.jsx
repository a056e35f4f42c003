import { memo } from 'react';
import { Text } from 'react-native';
import { useTextStyle } from '../hooks/useTextStyle';

/** `variant` is a key of `TEXT_VARIANTS` and `color` is a palette token. */
const AppText = ({
  variant = 'body',
  color = 'foreground',
  weight,
  maxScale,
  className = '',
  ...textProps
}) => {
  const textStyle = useTextStyle({ variant, weight, color, maxScale });

  return (
    <Text
      allowFontScaling={false}
      className={`min-w-0 max-w-full ${className}`}
      style={textStyle}
      {...textProps}
    />
  );
};

export default memo(AppText);
