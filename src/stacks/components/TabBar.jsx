import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_CONTENT_WIDTH } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useCardEdgeStyle } from '../../hooks/useCardEdgeStyle';
import { selectSettings } from '../../store/settingsSlice';
import {
  SIMPLIFIED_TAB_NAMES,
  STANDARD_TAB_NAMES,
  TABS,
} from '../tabDefinitions';
import TabButton from './TabButton';

const SIDE_MARGIN = 8;
// The widest word of any tab label at text scale 1, with its spacing.
const LABEL_WIDTH = 68;

const TabBar = ({ state, navigation, insets }) => {
  const { isNarrowScreen } = useAppearance();
  const { width: windowWidth } = useWindowDimensions();
  const edgeStyle = useCardEdgeStyle();
  const { simplified } = useSelector(selectSettings);
  const tabNames = simplified ? SIMPLIFIED_TAB_NAMES : STANDARD_TAB_NAMES;
  const routes = state.routes.filter(route => tabNames.includes(route.name));
  const width = Math.min(
    windowWidth - (isNarrowScreen ? 0 : 2 * SIDE_MARGIN),
    MAX_CONTENT_WIDTH,
  );

  const handlePress = route => {
    // The focused tab's stack listens to this event and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      className={`mt-1.5 flex-row self-center rounded-[32px] bg-surface-raised ${isNarrowScreen ? '' : 'px-1'}`}
      style={{
        ...edgeStyle,
        width,
        marginBottom: Math.max(insets.bottom, SIDE_MARGIN),
      }}
    >
      {routes.map((route, index) => (
        <TabButton
          key={route.key}
          label={TABS[route.name].label}
          // iOS has no trait for the role "tab".
          hint={`Tab ${index + 1} of ${routes.length}`}
          icon={TABS[route.name].icon}
          textVariant={simplified ? 'detail' : 'tab'}
          maxTextScale={Math.max(1, width / routes.length / LABEL_WIDTH)}
          isSelected={route === state.routes[state.index]}
          onPress={() => handlePress(route)}
        />
      ))}
    </View>
  );
};

export default TabBar;
