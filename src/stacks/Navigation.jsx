import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useReminderSync } from '../hooks/useReminderSync';
import RootStack from './RootStack';

const Navigation = () => {
  const { colors } = useAppearance();
  const { splashScreen } = useServices();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors],
  );

  useReminderSync();

  return (
    <NavigationContainer theme={theme} onReady={splashScreen.hide}>
      <RootStack />
    </NavigationContainer>
  );
};

export default Navigation;
