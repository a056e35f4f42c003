import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import AppText from './AppText';
import Card from './Card';
import Decoration from './Decoration';
import PictureBand from './PictureBand';

/** An empty list: an illustration, `message`, then the actions in `children`. */
const EmptyState = ({ picture, accent, message, children }) => {
  const { isCompact, isShortScreen, textScale } = useAppearance();

  return (
    <View className="grow justify-center">
      <Card>
        <Decoration>
          <PictureBand
            picture={picture}
            accent={accent}
            height={isShortScreen || textScale > 1 ? 120 : 208}
          />
        </Decoration>
        <View className={`gap-4 py-6 ${isCompact ? 'px-4' : 'px-6'}`}>
          <AppText variant="button" weight="regular" className="text-center">
            {message}
          </AppText>
          {children}
        </View>
      </Card>
    </View>
  );
};

export default EmptyState;
