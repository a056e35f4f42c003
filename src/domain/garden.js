import { createRange } from '../utils/arrays';
import { formatCount } from '../utils/text';

export const PLANT_KINDS = [
  'tulip',
  'sunflower',
  'lavender',
  'daisy',
  'rose',
  'daffodil',
  'hydrangea',
  'poppy',
  'pansy',
  'orchid',
  'bluebell',
  'marigold',
];

/** A plant starts at stage 0 and gains a stage on each played date. */
export const BLOOM_STAGE = 7;

const RECENT_BLOOM_COUNT = 3;

const getPlantKind = plantIndex => PLANT_KINDS[plantIndex % PLANT_KINDS.length];

/** Returns `bloomCount` and the `growingPlant`, which is `{ kind, stage }`. */
export const calculateGarden = playedDayCount => {
  const bloomCount = Math.floor(playedDayCount / BLOOM_STAGE);
  return {
    bloomCount,
    growingPlant: {
      kind: getPlantKind(bloomCount),
      stage: playedDayCount % BLOOM_STAGE,
    },
  };
};

/** Returns the last three blooms, oldest first, then the growing plant. */
export const listRecentPlants = playedDayCount => {
  const { bloomCount, growingPlant } = calculateGarden(playedDayCount);
  const listedCount = Math.min(bloomCount, RECENT_BLOOM_COUNT);
  const blooms = createRange(listedCount).map(index => ({
    kind: getPlantKind(bloomCount - listedCount + index),
    stage: BLOOM_STAGE,
  }));
  return [...blooms, growingPlant];
};

/** Returns `{ kind, count }` for each kind that has bloomed. */
export const listBloomCounts = playedDayCount => {
  const { bloomCount } = calculateGarden(playedDayCount);
  return PLANT_KINDS.slice(0, bloomCount).map((kind, index) => ({
    kind,
    count: Math.ceil((bloomCount - index) / PLANT_KINDS.length),
  }));
};

/** Returns "25 days played, 3 in bloom". */
export const formatGarden = playedDayCount => {
  if (playedDayCount === 0) {
    return 'It grows when you play';
  }
  const { bloomCount } = calculateGarden(playedDayCount);
  const playedText = `${formatCount(playedDayCount, 'day')} played`;
  return bloomCount > 0 ? `${playedText}, ${bloomCount} in bloom` : playedText;
};
