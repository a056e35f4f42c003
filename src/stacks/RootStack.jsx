import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import Welcome from '../screens/welcome/Welcome';
import { selectSettings } from '../store/settingsSlice';
import Tabs from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

/** The welcome card, the tabs, and the screens that cover the tab bar. */
const RootStack = () => {
  const { onboarded } = useSelector(selectSettings);
  const screenOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {onboarded ? (
        <>
          <Stack.Screen name={ROUTES.TABS} component={Tabs} />
        </>
      ) : (
        <Stack.Screen name={ROUTES.WELCOME} component={Welcome} />
      )}
    </Stack.Navigator>
  );
};

export default RootStack;
