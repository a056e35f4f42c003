import { memo } from 'react';
import { View } from 'react-native';
import { PLANTS, STAGE_PICTURES } from '../constants/plants';
import { BLOOM_STAGE } from '../domain/garden';

const HEIGHT_RATIO = 1.4;

/** A decorative potted plant, standing on its bottom edge. */
const Plant = ({ kind, stage = BLOOM_STAGE, width }) => {
  const Source =
    stage === BLOOM_STAGE ? PLANTS[kind].picture : STAGE_PICTURES[stage];

  return (
    <View aria-hidden>
      <Source width={width} height={width * HEIGHT_RATIO} />
    </View>
  );
};

export default memo(Plant);
