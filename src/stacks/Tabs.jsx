import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ExclusiveOperationNotice from './components/ExclusiveOperationNotice';
import TabBar from './components/TabBar';
import { TABS } from './tabDefinitions';
import TabStack from './TabStack';

const Tab = createBottomTabNavigator();

// A tab always reopens on its first screen, the one that its label names.
const SCREEN_OPTIONS = { headerShown: false, popToTopOnBlur: true };

const renderTabBar = tabBarProps => (
  <>
    <ExclusiveOperationNotice />
    <TabBar {...tabBarProps} />
  </>
);

/**
 * Every tab exists in both layouts, and only the bar differs. Switching the
 * layout therefore leaves the user on the switch that undoes it.
 */
const Tabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
    {Object.keys(TABS).map(name => (
      <Tab.Screen key={name} name={name} component={TabStack} />
    ))}
  </Tab.Navigator>
);

export default Tabs;
