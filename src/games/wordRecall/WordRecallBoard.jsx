import OpenBook from 'fluentui-emoji/icons/flat/open-book.svg';
import ChoiceButton from '../../components/ChoiceButton';
import FadeIn from '../../components/FadeIn';
import Grid from '../../components/Grid';
import { useColumnCount } from '../../hooks/useColumnCount';
import AnswerCard from '../common/AnswerCard';
import ShowingCard from '../common/ShowingCard';

const getFeedbackProps = (wasShown, wasChosen) => {
  if (!wasShown) {
    return { tone: 'muted', caption: 'Not in the list' };
  }
  return wasChosen
    ? { tone: 'correct', caption: 'You found it' }
    : { tone: 'plain', caption: 'In the list' };
};

const WordRecallBoard = ({
  turn: { words, choices },
  phase,
  stepIndex,
  answer,
  onInput,
}) => {
  const columnCount = useColumnCount(148, 2);

  if (phase === 'ready' || phase === 'showing') {
    return (
      <ShowingCard
        items={words}
        phase={phase}
        stepIndex={stepIndex}
        picture={OpenBook}
        accent="blue"
        textVariant="word"
      />
    );
  }

  const renderChoice = word => (
    <ChoiceButton
      key={word}
      role="checkbox"
      label={word}
      value={word}
      isSelected={answer.includes(word)}
      onPress={onInput}
    />
  );

  const renderFeedback = word => (
    <AnswerCard
      key={word}
      text={word}
      {...getFeedbackProps(words.includes(word), answer.includes(word))}
    />
  );

  return (
    <FadeIn key={phase} isGrowing className="justify-center">
      <Grid columnCount={columnCount}>
        {phase === 'answering'
          ? choices.map(renderChoice)
          : [...new Set([...words, ...answer])].map(renderFeedback)}
      </Grid>
    </FadeIn>
  );
};

export default WordRecallBoard;
