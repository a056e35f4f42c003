import { View } from 'react-native';
import DetailText from '../../components/DetailText';
import FadeIn from '../../components/FadeIn';
import CheckBadge from '../common/CheckBadge';
import PadFace from './PadFace';

// These sizes put two, three or four pads in a row of the smallest phone.
const selectPadSize = padCount => {
  if (padCount <= 2) {
    return 140;
  }
  return padCount <= 6 ? 94 : 69;
};

/** The correct sequence, with a check on each position that `answer` matches. */
const SequenceReview = ({ sequence, answer }) => (
  <FadeIn isGrowing className="justify-center">
    <View className="flex-row flex-wrap justify-center gap-1.5">
      {sequence.map((colorName, index) => (
        <View key={index} accessible className="items-center">
          <DetailText weight="bold" maxScale={1}>
            {index + 1}
          </DetailText>
          <View>
            <PadFace
              colorName={colorName}
              size={selectPadSize(sequence.length)}
            />
            {answer[index] === colorName && <CheckBadge isOnEdge />}
          </View>
        </View>
      ))}
    </View>
  </FadeIn>
);

export default SequenceReview;
