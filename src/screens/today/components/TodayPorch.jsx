import { useNavigation } from '@react-navigation/native';
import AppPressable from '../../../components/AppPressable';
import Porch from '../../../components/Porch';
import PorchPlants from '../../../components/PorchPlants';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { formatGarden, listRecentPlants } from '../../../domain/garden';
import { joinLabelParts } from '../../../utils/text';
import { useSceneryVisibility } from './useSceneryVisibility';

// In a narrower column, the longest date at text scale 1 reaches the sun.
const MIN_WIDTH_BESIDE_SUN = 350;

/** The porch with the user's garden. Its data is undefined after a failed query. */
const TodayPorch = ({ playedDayCount, doseRecords, children }) => {
  const navigation = useNavigation();
  const { contentWidth, textScale } = useAppearance();
  const hasScenery = useSceneryVisibility(doseRecords);

  const gardenButton = playedDayCount !== undefined && (
    <AppPressable
      label={joinLabelParts('Your garden', formatGarden(playedDayCount))}
      onPress={() => navigation.navigate(ROUTES.GARDEN)}
    >
      <PorchPlants plants={listRecentPlants(playedDayCount)} />
    </AppPressable>
  );

  return (
    <Porch
      plants={gardenButton}
      hasScenery={hasScenery}
      isTextWide={contentWidth / textScale < MIN_WIDTH_BESIDE_SUN}
    >
      {children}
    </Porch>
  );
};

export default TodayPorch;
