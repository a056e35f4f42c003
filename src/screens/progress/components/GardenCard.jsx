import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import Card from '../../../components/Card';
import PlantShelf from '../../../components/PlantShelf';
import RowChevron from '../../../components/RowChevron';
import RowText from '../../../components/RowText';
import { ROUTES } from '../../../constants/routes';
import { formatGarden, listRecentPlants } from '../../../domain/garden';
import { joinLabelParts } from '../../../utils/text';

const TITLE = 'Your garden';

/** The latest plants on a shelf. The whole card opens the garden. */
const GardenCard = ({ playedDayCount }) => {
  const navigation = useNavigation();
  const detail = formatGarden(playedDayCount);

  return (
    <Card>
      <AppPressable
        label={joinLabelParts(TITLE, detail)}
        onPress={() => navigation.navigate(ROUTES.GARDEN)}
      >
        <View className="rounded-t-[22px] bg-amber-tint px-4 py-3">
          <PlantShelf
            plants={listRecentPlants(playedDayCount)}
            plantWidth={64}
          />
        </View>
        <View className="flex-row items-center gap-3.5 px-4 py-3">
          <RowText title={TITLE} detail={detail} />
          <RowChevron />
        </View>
      </AppPressable>
    </Card>
  );
};

export default GardenCard;
