import { View } from 'react-native';
import DetailText from '../../components/DetailText';
import Grid from '../../components/Grid';
import PlantShelf from '../../components/PlantShelf';
import { useAppearance } from '../../context/AppearanceContext';

const MAX_PLANT_WIDTH = 130;
const PLANT_WIDTH_FRACTION = 0.8;

/** A shelf of up to `columnCount` `plants`, each `{ kind, stage, label }`. */
const GardenShelf = ({ plants, columnCount }) => {
  const { contentWidth } = useAppearance();
  const plantWidth = Math.min(
    MAX_PLANT_WIDTH,
    (contentWidth / columnCount) * PLANT_WIDTH_FRACTION,
  );

  return (
    <View className="gap-1">
      <PlantShelf plants={plants} plantWidth={plantWidth} />
      <Grid columnCount={plants.length} gap={0}>
        {plants.map(({ label }) => (
          <DetailText key={label} className="text-center">
            {label}
          </DetailText>
        ))}
      </Grid>
    </View>
  );
};

export default GardenShelf;
