import { View } from 'react-native';
import Card from '../../components/Card';
import Decoration from '../../components/Decoration';
import Plant from '../../components/Plant';
import ProgressBar from '../../components/ProgressBar';
import RowText from '../../components/RowText';
import { PLANTS } from '../../constants/plants';
import { BLOOM_STAGE } from '../../domain/garden';
import { formatCount } from '../../utils/text';

const NextBloomCard = ({ growingPlant: { kind, stage } }) => {
  const daysText = formatCount(
    BLOOM_STAGE - stage,
    stage === 0 ? 'day' : 'more day',
  );

  return (
    <Card className="mt-1.5 flex-row items-center gap-3.5 p-4">
      <Decoration>
        <Plant kind={kind} width={64} />
      </Decoration>
      <View className="flex-1 gap-3">
        <RowText
          title={`Next to bloom: ${PLANTS[kind].name}`}
          detail={`After ${daysText} of play.\nNothing wilts on a day off.`}
          className=""
        />
        <ProgressBar fraction={stage / BLOOM_STAGE} />
      </View>
    </Card>
  );
};

export default NextBloomCard;
