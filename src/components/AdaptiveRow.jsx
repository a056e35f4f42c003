import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

/** A row that becomes a column at large text. Its text child takes `shrink grow`. */
const AdaptiveRow = ({ className, children }) => {
  const { isStacked } = useAppearance();

  return (
    <View
      className={`${isStacked ? '' : 'flex-row items-center'} ${className}`}
    >
      {children}
    </View>
  );
};

export default AdaptiveRow;
