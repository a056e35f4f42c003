import { View } from 'react-native';
import AppText from '../../components/AppText';
import Heading from '../../components/Heading';

const WelcomeTitle = ({ maxScale }) => (
  <View>
    <AppText maxScale={maxScale} className="-mb-1">
      Welcome to
    </AppText>
    <Heading variant="title" maxScale={maxScale}>
      Memory Porch
    </Heading>
    <AppText variant="detail" maxScale={maxScale}>
      {'Gentle games and memory aids.\nEverything stays on this phone.'}
    </AppText>
  </View>
);

export default WelcomeTitle;
