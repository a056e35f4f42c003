import { PLANTS } from '../../constants/plants';
import { BLOOM_STAGE, calculateGarden } from '../../domain/garden';
import { createRange } from '../../utils/arrays';

/**
 * Describes the plant that the latest played date grew. On its seventh date that
 * is the bloom, not the next pot. `hasGrown` is whether this session added the date.
 */
export const describeGrowth = (playedDayCount, hasGrown) => {
  const previousPlant = calculateGarden(playedDayCount - 1).growingPlant;
  const plant = { ...previousPlant, stage: previousPlant.stage + 1 };
  const change =
    plant.stage === BLOOM_STAGE ? 'came into bloom' : 'grew a little';
  return {
    plant,
    text: hasGrown
      ? `Your ${PLANTS[plant.kind].pluralName} ${change}.`
      : 'Your garden grows once a day.',
    stageMarks: createRange(BLOOM_STAGE).map(index => index < plant.stage),
  };
};
