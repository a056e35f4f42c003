import { View } from 'react-native';
import BoardArea from '../common/BoardArea';
import Basket from './Basket';
import {
  calculateBoardLayout,
  containsPoint,
  MIN_BOARD_HEIGHT,
} from './boardLayout';
import CardSlot from './CardSlot';
import DraggableCard from './DraggableCard';
import ItemCard from './ItemCard';
import QuestionCard from './QuestionCard';

const CategorySortBoard = ({
  turn: { question, item, hasPictures, bins, correctBinName },
  turnIndex,
  phase,
  answer,
  isDisabled,
  onInput,
}) => {
  const isSorted = answer === correctBinName;
  const correctIndex = bins.findIndex(bin => bin.name === correctBinName);

  const renderBoard = size => {
    const { cardFrame, basketFrames } = calculateBoardLayout(
      { binCount: bins.length, hasPicture: hasPictures && phase !== 'study' },
      size,
    );

    const handleDrop = point => {
      const bin = bins.find((_, index) =>
        containsPoint(basketFrames[index], point),
      );
      if (bin) {
        onInput(bin.name);
      }
    };

    return (
      <View style={size}>
        <CardSlot frame={cardFrame} isChecked={isSorted} />
        {phase === 'study' ? (
          <QuestionCard question={question} frame={cardFrame} />
        ) : (
          <DraggableCard
            key={turnIndex}
            frame={cardFrame}
            targetFrame={basketFrames[correctIndex]}
            disabled={isDisabled}
            isSorted={isSorted}
            onDrop={handleDrop}
          >
            <ItemCard
              item={item}
              hasPicture={hasPictures}
              height={cardFrame.height}
            />
          </DraggableCard>
        )}
        {bins.map((bin, index) => (
          <Basket
            key={bin.name}
            bin={bin}
            pendingItem={index === correctIndex ? item : null}
            hasArrived={index === correctIndex && isSorted}
            hasPictures={hasPictures}
            frame={basketFrames[index]}
            disabled={isDisabled}
            isCorrect={phase === 'feedback' && index === correctIndex}
            onPress={onInput}
          />
        ))}
      </View>
    );
  };

  return <BoardArea minHeight={MIN_BOARD_HEIGHT}>{renderBoard}</BoardArea>;
};

export default CategorySortBoard;
