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

export const getPlantKind = plantIndex =>
  PLANT_KINDS[plantIndex % PLANT_KINDS.length];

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
