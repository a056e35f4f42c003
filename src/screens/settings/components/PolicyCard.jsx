import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Decoration from '../../../components/Decoration';
import Heading from '../../../components/Heading';
import Tile from '../../../components/Tile';

const PolicyCard = ({ title, text, icon, accent }) => (
  <Card className="gap-2.5 p-4">
    <View className="flex-row items-center gap-3.5">
      <Decoration>
        <Tile icon={icon} accent={accent} />
      </Decoration>
      <Heading variant="button" className="flex-1">
        {title}
      </Heading>
    </View>
    <AppText>{text}</AppText>
  </Card>
);

export default PolicyCard;
