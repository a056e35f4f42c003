import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';

/** A control while `isInteractive`, and a labelled picture otherwise. */
const BoardCell = ({ label, isInteractive, onPress, children }) =>
  isInteractive ? (
    <AppPressable label={label} onPress={onPress}>
      {children}
    </AppPressable>
  ) : (
    <View accessible role="img" aria-label={label}>
      {children}
    </View>
  );

export default BoardCell;
