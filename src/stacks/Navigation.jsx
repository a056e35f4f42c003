import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useReminderSync } from '../hooks/useReminderSync';
import ExclusiveOperationLock from './components/ExclusiveOperationLock';
import RootStack from './RootStack';
import { useDraftReopening } from './useDraftReopening';
import { useScreenChangeHandler } from './useScreenChangeHandler';

const Navigation = () => {
  const { colors } = useAppearance();
  const { splashScreen } = useServices();
  const navigationRef = useNavigationContainerRef();
  const reopenDraft = useDraftReopening(navigationRef);
  const handleScreenChange = useScreenChangeHandler(navigationRef);
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors],
  );

  useReminderSync();

  const handleReady = () => {
    handleScreenChange();
    splashScreen.hide();
    reopenDraft();
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={handleReady}
      onStateChange={handleScreenChange}
    >
      <ExclusiveOperationLock>
        <RootStack />
      </ExclusiveOperationLock>
    </NavigationContainer>
  );
};

export default Navigation;
