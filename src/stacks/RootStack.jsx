import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { selectSettings } from '../store/settingsSlice';
import {
  FULL_SCREEN_LOADERS,
  GAME_SCREEN_LOADERS,
  loadRestoreBackup,
  loadWelcome,
} from './screenLoaders';
import Tabs from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

// An accidental swipe from the edge must not end a game.
const GAME_OPTIONS = { gestureEnabled: false };

const renderScreens = (screenLoaders, options) =>
  Object.entries(screenLoaders).map(([name, loadScreen]) => (
    <Stack.Screen
      key={name}
      name={name}
      getComponent={loadScreen}
      options={options}
    />
  ));

/** The welcome card, the tabs, and the screens that cover the tab bar. */
const RootStack = () => {
  const { onboarded } = useSelector(selectSettings);
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {onboarded ? (
        <>
          <Stack.Screen name={ROUTES.TABS} component={Tabs} />
          {renderScreens(GAME_SCREEN_LOADERS, GAME_OPTIONS)}
          {renderScreens(FULL_SCREEN_LOADERS)}
        </>
      ) : (
        <Stack.Screen name={ROUTES.WELCOME} getComponent={loadWelcome} />
      )}
      {/* A restore can start on the welcome card, and it sets `onboarded`. */}
      <Stack.Screen
        name={ROUTES.RESTORE_BACKUP}
        getComponent={loadRestoreBackup}
      />
    </Stack.Navigator>
  );
};

export default RootStack;
