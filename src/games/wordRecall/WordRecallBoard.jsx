import OpenBook from 'fluentui-emoji/icons/flat/open-book.svg';

import FadeIn from '../../components/FadeIn';
import Grid from '../../components/Grid';
import { useAppearance } from '../../context/AppearanceContext';
import { useColumnCount } from '../../hooks/useColumnCount';
import AnswerCard from '../common/AnswerCard';
import { calculateCellSize } from '../common/calculateCellSize';
import CellGrid from '../common/CellGrid';
import ShowingCard from '../common/ShowingCard';
import WordChoice from './WordChoice';

const GAP = 12;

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
  const { contentWidth } = useAppearance();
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

  if (phase === 'answering') {
    const cellSize = calculateCellSize(contentWidth, columnCount, GAP);
    return (
      <FadeIn key={phase} isGrowing className="justify-center">
        <CellGrid columnCount={columnCount} cellSize={cellSize} gap={GAP}>
          {choices.map(word => (
            <WordChoice
              key={word}
              word={word}
              width={cellSize}
              isSelected={answer.includes(word)}
              onPress={onInput}
            />
          ))}
        </CellGrid>
      </FadeIn>
    );
  }

  return (
    <FadeIn key={phase} isGrowing className="justify-center">
      <Grid columnCount={columnCount} gap={GAP}>
        {[...new Set([...words, ...answer])].map(word => (
          <AnswerCard
            key={word}
            text={word}
            {...getFeedbackProps(words.includes(word), answer.includes(word))}
          />
        ))}
      </Grid>
    </FadeIn>
  );
};

export default WordRecallBoard;
