import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TAB_SCREEN_LOADERS } from './screenLoaders';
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
      {Object.entries(TAB_SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Stack.Screen key={name} name={name} getComponent={loadScreen} />
      ))}
    </Stack.Navigator>
  );
};

export default TabStack;
