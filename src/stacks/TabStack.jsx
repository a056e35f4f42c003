import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import Games from '../screens/games/Games';
import DomainProgress from '../screens/progress/DomainProgress';
import Progress from '../screens/progress/Progress';
import Settings from '../screens/settings/Settings';
import Today from '../screens/today/Today';
import Tools from '../screens/tools/Tools';
import Health from '../screens/tools/health/Health';
import Notes from '../screens/tools/notes/Notes';
import Objects from '../screens/tools/objects/Objects';
import People from '../screens/tools/people/People';
import Safety from '../screens/tools/safety/Safety';
import { TABS } from './tabDefinitions';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

/**
 * The stack inside each tab. Every tab can open every screen, so "Back" returns
 * to the caller and the simplified layout reaches the screens it has no tab for.
 */
const TabStack = ({ route }) => {
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator
      initialRouteName={TABS[route.name].firstRoute}
      screenOptions={screenOptions}
    >
      <Stack.Screen name={ROUTES.TODAY} component={Today} />
      <Stack.Screen name={ROUTES.GAMES} component={Games} />
      <Stack.Screen name={ROUTES.TOOLS} component={Tools} />
      <Stack.Screen name={ROUTES.PEOPLE} component={People} />
      <Stack.Screen name={ROUTES.OBJECTS} component={Objects} />
      <Stack.Screen name={ROUTES.HEALTH} component={Health} />
      <Stack.Screen name={ROUTES.NOTES} component={Notes} />
      <Stack.Screen name={ROUTES.SAFETY} component={Safety} />
      <Stack.Screen name={ROUTES.PROGRESS} component={Progress} />
      <Stack.Screen name={ROUTES.DOMAIN_PROGRESS} component={DomainProgress} />
      <Stack.Screen name={ROUTES.SETTINGS} component={Settings} />
    </Stack.Navigator>
  );
};

export default TabStack;
