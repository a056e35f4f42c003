import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import Tile from '../../../components/Tile';
import { useAppearance } from '../../../context/AppearanceContext';

const PolicyCard = ({ title, text, icon, accent }) => {
  const { isStacked } = useAppearance();

  return (
    <Card className="gap-2.5 p-4">
      <View className="flex-row items-center gap-3.5">
        {!isStacked && <Tile icon={icon} accent={accent} />}
        <Heading variant="button" className="flex-1">
          {title}
        </Heading>
      </View>
      <AppText>{text}</AppText>
    </Card>
  );
};

export default PolicyCard;
