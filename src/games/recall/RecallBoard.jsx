import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import { joinLabelParts } from '../../utils/text';
import AnswerCard from '../common/AnswerCard';

const RecallBoard = ({
  turn: { choices, correctChoice },
  phase,
  answer,
  cue,
  onInput,
}) => {
  const isRevealed = phase === 'feedback';

  const renderChoice = choice => {
    const isCorrect = isRevealed && choice === correctChoice;
    const caption = choice === answer && !isCorrect ? 'Your answer' : undefined;
    const otherTone = caption ? 'muted' : 'plain';
    return (
      <AppPressable
        key={choice}
        label={joinLabelParts(choice, isCorrect && 'Correct answer', caption)}
        disabled={isRevealed}
        onPress={() => onInput(choice)}
      >
        <AnswerCard
          text={choice}
          caption={caption}
          tone={isCorrect ? 'correct' : otherTone}
        />
      </AppPressable>
    );
  };

  return (
    <View className="grow justify-center gap-3">
      {cue}
      <View className="gap-2.5">{choices.map(renderChoice)}</View>
    </View>
  );
};

export default RecallBoard;
