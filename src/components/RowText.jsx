import { View } from 'react-native';
import AppText from './AppText';
import DetailText from './DetailText';

/** The text column of a row: a title, an optional `detail` line, then `children`. */
const RowText = ({
  title,
  detail,
  isLarge = false,
  className = 'flex-1',
  children,
}) => (
  <View className={`gap-0.5 ${className}`}>
    <AppText variant={isLarge ? 'button' : 'body'} weight="bold">
      {title}
    </AppText>
    {detail ? <DetailText>{detail}</DetailText> : null}
    {children}
  </View>
);

export default RowText;
