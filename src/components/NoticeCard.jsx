import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import AppText from './AppText';
import Card from './Card';
import Tile from './Tile';

/** An empty or error state: an optional icon, `message`, then the actions in `children`. */
const NoticeCard = ({ icon, accent, message, children }) => {
  const { isCompact } = useAppearance();

  return (
    <Card className={`gap-4 py-7 ${isCompact ? 'px-4' : 'px-6'}`}>
      <View className="items-center gap-4">
        {icon && !isCompact && (
          <Tile icon={icon} accent={accent} size={88} isRound />
        )}
        <AppText variant="button" weight="regular" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
};

export default NoticeCard;
