import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** For a screen whose top is not the page color. Unfocused screens stay mounted. */
const FocusedStatusBar = ({ isBackgroundDark }) =>
  useIsFocused() && (
    <StatusBar barStyle={isBackgroundDark ? 'light-content' : 'dark-content'} />
  );

export default FocusedStatusBar;
