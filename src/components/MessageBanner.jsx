import { useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideMessage } from '../utils/messages';
import AppText from './AppText';
import Button from './Button';
import ContentColumn from './ContentColumn';

const MessageBanner = ({ text }) => {
  const insets = useSafeAreaInsets();

  useAnnouncement(text);

  // The keyboard would cover the banner.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alert"
      className="border-t-2 border-amber bg-amber-tint"
      style={{ paddingBottom: insets.bottom }}
    >
      <ContentColumn className="flex-row items-center gap-3 py-3">
        <AppText variant="notice" color="amber" className="flex-1">
          {text}
        </AppText>
        <Button label="OK" variant="outlined" isSmall onPress={hideMessage} />
      </ContentColumn>
    </View>
  );
};

export default MessageBanner;
