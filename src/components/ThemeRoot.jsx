import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';
import { AppearanceContext, useAppearance } from '../context/AppearanceContext';

/**
 * Gives its subtree the app's palette, with the tokens of `colorOverrides`
 * replaced. Each `Modal` needs its own, which also ends a game's palette.
 */
const ThemeRoot = ({ colorOverrides, className, children }) => {
  const outerAppearance = useAppearance();
  const appearance = useMemo(
    () => ({
      ...outerAppearance,
      colors: { ...outerAppearance.appColors, ...colorOverrides },
    }),
    [outerAppearance, colorOverrides],
  );
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(appearance.colors).map(([token, color]) => [
            `--${token}`,
            color,
          ]),
        ),
      ),
    [appearance],
  );

  return (
    <AppearanceContext value={appearance}>
      <View className={className} style={variables}>
        {children}
      </View>
    </AppearanceContext>
  );
};

export default ThemeRoot;
