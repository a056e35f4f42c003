import { useEffect } from 'react';
import { View } from 'react-native';
import Logo from '../../../assets/images/logo.svg';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Decoration from '../../components/Decoration';
import Heading from '../../components/Heading';
import Picture from '../../components/Picture';
import Screen from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const RecoveryScreen = ({ title, message, onRetry }) => {
  const { splashScreen } = useServices();

  useAnnouncement(`${title}. ${message}`);

  useEffect(() => {
    splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen
      hasMoreButton
      footer={<Button label="Try again" onPress={onRetry} />}
      className="justify-center"
    >
      <Card>
        <Decoration>
          <View className="items-center rounded-t-[22px] bg-primary-tint py-8">
            <Picture source={Logo} size={96} />
          </View>
        </Decoration>
        <View className="gap-3 px-4 py-6">
          <Heading className="text-center">{title}</Heading>
          <AppText
            variant="paragraph"
            color="foreground-muted"
            className="text-center"
          >
            {message}
          </AppText>
        </View>
      </Card>
    </Screen>
  );
};

export default RecoveryScreen;
