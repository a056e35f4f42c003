import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../context/AppearanceContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideMessage } from '../utils/messages';
import AppText from './AppText';
import Button from './Button';
import ContentColumn from './ContentColumn';
import FadeIn from './FadeIn';

const MessageBanner = ({ text }) => {
  const { isStacked } = useAppearance();
  const insets = useSafeAreaInsets();

  useAnnouncement(text);

  return (
    <FadeIn>
      <ContentColumn className="pt-2">
        <View
          role="alert"
          className={`gap-3 rounded-3xl border-2 border-amber bg-amber-tint px-4 py-3 ${isStacked ? '' : 'flex-row items-center'}`}
          style={{ marginTop: insets.top }}
        >
          <AppText
            weight="bold"
            color="amber"
            maxScale={1.6}
            className={isStacked ? '' : 'flex-1'}
          >
            {text}
          </AppText>
          <Button label="OK" variant="raised" isSmall onPress={hideMessage} />
        </View>
      </ContentColumn>
    </FadeIn>
  );
};

export default MessageBanner;
