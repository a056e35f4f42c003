import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

/** Centers its children between the page gutters. */
const ContentColumn = ({ className = '', ...viewProps }) => {
  const { contentWidth } = useAppearance();

  return (
    <View
      className={`self-center ${className}`}
      style={{ width: contentWidth }}
      {...viewProps}
    />
  );
};

export default ContentColumn;
