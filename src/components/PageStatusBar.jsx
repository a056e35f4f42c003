import { StatusBar } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

/** The status bar over the page color. A `FocusedStatusBar` overrides it. */
const PageStatusBar = () => {
  const { isDarkMode } = useAppearance();

  return <StatusBar barStyle={isDarkMode ? 'light-content' : 'dark-content'} />;
};

export default PageStatusBar;
