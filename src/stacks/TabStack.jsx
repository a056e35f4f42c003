import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ROUTES } from '../constants/routes';
import Today from '../screens/today/Today';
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
    </Stack.Navigator>
  );
};

export default TabStack;
