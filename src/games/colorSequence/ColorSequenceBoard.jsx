import { View } from 'react-native';
import AppText from '../../components/AppText';
import BoardArea from '../common/BoardArea';
import CellGrid from '../common/CellGrid';
import ColorPad from './ColorPad';
import { COLOR_NAMES } from './rules';
import SequenceReview from './SequenceReview';

const NAME_HEIGHT = 64;

const ColorSequenceBoard = ({
  turn: { sequence },
  phase,
  stepIndex,
  answer,
  onInput,
}) => {
  if (phase === 'feedback') {
    return <SequenceReview sequence={sequence} answer={answer} />;
  }

  const activeName = phase === 'showing' ? sequence[stepIndex] : answer.at(-1);

  const renderBoard = ({ width, height }) => {
    const padSize = Math.floor(Math.min(width, height - NAME_HEIGHT) / 2);
    return (
      <>
        <View aria-hidden style={{ height: NAME_HEIGHT }}>
          <AppText variant="display">{activeName}</AppText>
        </View>
        <CellGrid columnCount={2} cellSize={padSize} gap={0}>
          {COLOR_NAMES.map(colorName => (
            <ColorPad
              key={colorName}
              colorName={colorName}
              size={padSize}
              isActive={colorName === activeName}
              isInteractive={phase === 'answering'}
              onPress={onInput}
            />
          ))}
        </CellGrid>
      </>
    );
  };

  return <BoardArea minHeight={280}>{renderBoard}</BoardArea>;
};

export default ColorSequenceBoard;
