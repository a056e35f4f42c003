import { useAppearance } from '../../context/AppearanceContext';
import BoardArea from '../common/BoardArea';
import { calculateCellSize } from '../common/calculateCellSize';
import CellGrid from '../common/CellGrid';
import ChoicePiece from '../common/ChoicePiece';
import Notepad from './Notepad';

const GAP = 9;
const MIN_CHOICE_HEIGHT = 68;
const MAX_CHOICE_HEIGHT = 132;
const MAX_TWO_COLUMN_COUNT = 12;
const MIN_NOTEPAD_HEIGHT = 240;
// The width of a choice that holds the widest word, at text scale 1.
const UNSCALED_CHOICE_WIDTH = 168;

const getFeedbackProps = (word, wasShown, isChosen) => {
  if (wasShown) {
    return isChosen
      ? { tone: 'correct', isChecked: true, label: `${word}, You found it` }
      : { tone: 'correct', caption: 'On the list' };
  }
  return isChosen
    ? { tone: 'muted', caption: 'Not listed' }
    : { tone: 'plain' };
};

const WordRecallBoard = ({
  turn,
  phase,
  stepIndex,
  answer,
  isDisabled,
  onInput,
}) => {
  const { isStacked, isNarrowScreen } = useAppearance();
  const { items, choices } = turn;
  const hasChoices = phase === 'answering' || phase === 'feedback';
  const columnCount =
    choices.length <= MAX_TWO_COLUMN_COUNT || isStacked || isNarrowScreen
      ? 2
      : 3;
  const rowCount = Math.ceil(choices.length / columnCount);

  const getStateProps = word => {
    const isChosen = answer.includes(word);
    return phase === 'feedback'
      ? getFeedbackProps(word, items.includes(word), isChosen)
      : { tone: isChosen ? 'chosen' : 'plain', isChecked: isChosen };
  };

  const renderChoices = ({ width, height }) => {
    const choiceWidth = calculateCellSize(width, columnCount, GAP);
    const rowHeight = calculateCellSize(height, rowCount, GAP);
    return (
      <CellGrid columnCount={columnCount} cellSize={choiceWidth} gap={GAP}>
        {choices.map(word => (
          <ChoicePiece
            key={word}
            role="checkbox"
            text={word}
            value={word}
            width={choiceWidth}
            minHeight={Math.min(rowHeight, MAX_CHOICE_HEIGHT)}
            textVariant="title"
            maxScale={choiceWidth / UNSCALED_CHOICE_WIDTH}
            disabled={isDisabled}
            onPress={onInput}
            {...getStateProps(word)}
          />
        ))}
      </CellGrid>
    );
  };

  const renderNotepad = size => (
    <Notepad
      {...size}
      title={turn.listName}
      words={items}
      wordIndex={phase === 'showing' ? stepIndex : -1}
    />
  );

  return (
    <BoardArea
      minHeight={
        hasChoices
          ? rowCount * (MIN_CHOICE_HEIGHT + GAP) - GAP
          : MIN_NOTEPAD_HEIGHT
      }
    >
      {hasChoices ? renderChoices : renderNotepad}
    </BoardArea>
  );
};

export default WordRecallBoard;
