import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import ProgressBar from '../../components/ProgressBar';
import Tile from '../../components/Tile';
import { useAppearance } from '../../context/AppearanceContext';
import { calculateAccuracy, formatScore } from '../../domain/scoring';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useVoiceGuidance } from '../../hooks/useVoiceGuidance';
import { formatCount } from '../../utils/text';

const getRemark = score => {
  if (score.errorCount > 0) {
    return `With ${formatCount(score.errorCount, 'extra try', 'extra tries')}`;
  }
  const accuracy = calculateAccuracy(score);
  if (accuracy === 1) {
    return 'Every one. Well done.';
  }
  return accuracy >= 0.5 ? 'Nicely done.' : 'Thank you for playing.';
};

const ResultCard = ({ game, score }) => {
  const { isShortScreen, isCompact } = useAppearance();
  const titleRef = useAccessibilityFocus();
  const title = `You found ${formatScore(score)}`;
  const remark = getRemark(score);

  useVoiceGuidance(`${title}. ${remark}`);

  return (
    <Card
      className={`items-center gap-4 px-4 ${isShortScreen ? 'py-4' : 'py-8'}`}
    >
      {!isCompact && (
        <Tile
          picture={game.picture}
          accent={game.accent}
          size={isShortScreen ? 96 : 148}
          isRound
        />
      )}
      <View className="self-stretch">
        <AppText color="foreground-muted" className="text-center">
          {game.name}
        </AppText>
        <Heading ref={titleRef} variant="title" className="text-center">
          {title}
        </Heading>
      </View>
      <View className="w-3/4">
        <ProgressBar
          fraction={score.correctCount / score.totalCount}
          height={18}
        />
      </View>
      <AppText color="foreground-muted" className="text-center">
        {remark}
      </AppText>
    </Card>
  );
};

export default ResultCard;
