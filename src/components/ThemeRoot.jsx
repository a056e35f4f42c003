import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

/** Defines the variables behind the color classes. Each `Modal` needs its own. */
const ThemeRoot = ({ className, children }) => {
  const { colors } = useAppearance();
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(colors).map(([token, color]) => [`--${token}`, color]),
        ),
      ),
    [colors],
  );

  return (
    <View className={`flex-1 ${className}`} style={variables}>
      {children}
    </View>
  );
};

export default ThemeRoot;
