import BoardArea from '../common/BoardArea';
import CellGrid from '../common/CellGrid';
import ColorPad from './ColorPad';
import { COLOR_NAMES } from './rules';
import SequenceStrip from './SequenceStrip';

const MAX_PAD_HEIGHT_RATIO = 1.3;

const ColorSequenceBoard = ({
  turn: { items },
  phase,
  stepIndex,
  answer,
  isDisabled,
  onInput,
}) => {
  const litName = { showing: items[stepIndex], answering: answer.at(-1) }[
    phase
  ];

  const renderPads = ({ width, height }) => {
    const padWidth = Math.floor(width / 2);
    const padHeight = Math.min(height / 2, padWidth * MAX_PAD_HEIGHT_RATIO);
    return (
      <CellGrid columnCount={2} cellSize={padWidth} gap={0}>
        {COLOR_NAMES.map(colorName => (
          <ColorPad
            key={colorName}
            colorName={colorName}
            width={padWidth}
            height={Math.floor(padHeight)}
            isLit={colorName === litName}
            disabled={isDisabled}
            onPress={onInput}
          />
        ))}
      </CellGrid>
    );
  };

  return (
    <>
      <SequenceStrip
        sequence={items}
        answer={answer}
        filledCount={phase === 'showing' ? stepIndex + 1 : answer.length}
        isRevealed={phase === 'feedback'}
      />
      <BoardArea minHeight={210}>{renderPads}</BoardArea>
    </>
  );
};

export default ColorSequenceBoard;
