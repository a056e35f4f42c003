import { View } from 'react-native';
import { FadeIn } from '../../components/FadeIn';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { joinLabelParts } from '../../utils/text';
import ChoicePiece from '../common/ChoicePiece';

const LARGE_CHOICE_HEIGHT = 88;

/** `Cue` shows the record: as a study card, or above the choices. */
const RecallBoard = ({
  Cue,
  turn: { record, isRepeat, choices, correctChoice },
  turnIndex,
  phase,
  answer,
  isDisabled,
  onInput,
}) => {
  const { isLargeScreen, isShortScreen, isStacked } = useAppearance();
  const isRevealed = phase === 'feedback';
  const phoneChoiceHeight = choices.length > 3 ? MIN_TARGET_SIZE : undefined;

  const renderChoice = (choice, index) => {
    const isMarked = isRevealed && choice === correctChoice;
    // After a miss only the right answer remains, so a wrong one is not learned.
    const isHidden = isRevealed && !isMarked && answer !== correctChoice;
    // On a board that scrolls, their gaps could keep that answer out of view.
    if (isHidden && (isShortScreen || isStacked)) {
      return null;
    }
    return (
      <View
        key={index}
        aria-hidden={isHidden}
        className={isHidden ? 'opacity-0' : 'opacity-100'}
      >
        <ChoicePiece
          text={choice}
          value={choice}
          label={joinLabelParts(choice, isMarked && 'Correct answer')}
          tone={isMarked ? 'chosen' : 'plain'}
          isChecked={isMarked}
          disabled={isDisabled}
          minHeight={isLargeScreen ? LARGE_CHOICE_HEIGHT : phoneChoiceHeight}
          textVariant={isLargeScreen ? 'title' : 'button'}
          maxScale={isShortScreen ? 1.3 : undefined}
          onPress={onInput}
        />
      </View>
    );
  };

  return (
    <View className={`grow ${isLargeScreen ? 'gap-4' : 'gap-2'}`}>
      <FadeIn key={turnIndex} fillsHeight>
        <Cue record={record} isRepeat={isRepeat} phase={phase} />
      </FadeIn>
      {phase !== 'study' && choices.map(renderChoice)}
    </View>
  );
};

export default RecallBoard;
