import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store/settingsSlice';
import TabBar from './components/TabBar';
import { SIMPLIFIED_TAB_NAMES, STANDARD_TAB_NAMES } from './tabDefinitions';
import TabStack from './TabStack';

const Tab = createBottomTabNavigator();

// A tab always reopens on its first screen, the one that its label names.
const SCREEN_OPTIONS = { headerShown: false, popToTopOnBlur: true };

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

const Tabs = () => {
  const { simplified } = useSelector(selectSettings);
  const tabNames = simplified ? SIMPLIFIED_TAB_NAMES : STANDARD_TAB_NAMES;

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      {tabNames.map(name => (
        <Tab.Screen key={name} name={name} component={TabStack} />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
