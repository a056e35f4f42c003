import { useEffect } from 'react';
import { View } from 'react-native';
import Logo from '../../../assets/images/logo.svg';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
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
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <View className="grow items-center justify-center gap-4">
        <Picture source={Logo} size={96} />
        <Heading variant="title" className="text-center">
          {title}
        </Heading>
        <AppText color="foreground-muted" className="text-center">
          {message}
        </AppText>
      </View>
    </Screen>
  );
};

export default RecoveryScreen;
