import { useRef } from 'react';
import { View } from 'react-native';
import Grid from '../../components/Grid';
import { useAppearance } from '../../context/AppearanceContext';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useGameTextScale } from '../common/useGameTextScale';
import Bin from './Bin';
import DraggableCard from './DraggableCard';

const BIN_ACCENTS = ['violet', 'teal', 'blue', 'amber'];

const CategorySortBoard = ({
  turn: { item, bins, correctBinName },
  phase,
  answer,
  onInput,
}) => {
  const { isShortScreen } = useAppearance();
  const fittingColumnCount = useColumnCount(128, 2);
  const gameTextScale = useGameTextScale();
  // One column of four bins would need scrolling for every item.
  const columnCount = isShortScreen && bins.length > 3 ? 2 : fittingColumnCount;
  const binElementsRef = useRef([]);
  const isAnswering = phase === 'answering';

  const handleDrop = (x, y) =>
    bins.forEach((bin, index) =>
      binElementsRef.current[index]?.measureInWindow(
        (left, top, width, height) => {
          if (x >= left && x <= left + width && y >= top && y <= top + height) {
            onInput(bin.name);
          }
        },
      ),
    );

  return (
    <View className="grow justify-evenly gap-3">
      <View className="z-10 items-center">
        <DraggableCard
          item={item}
          isEnabled={isAnswering}
          onDrop={handleDrop}
        />
      </View>
      <Grid columnCount={columnCount} gap={10}>
        {bins.map((bin, index) => (
          <Bin
            key={bin.name}
            ref={element => {
              binElementsRef.current[index] = element;
            }}
            bin={bin}
            maxTextScale={columnCount === 2 ? gameTextScale : undefined}
            accent={BIN_ACCENTS[index]}
            isEnabled={isAnswering}
            isCorrect={!isAnswering && bin.name === correctBinName}
            isChosen={bin.name === answer}
            onPress={() => onInput(bin.name)}
          />
        ))}
      </Grid>
    </View>
  );
};

export default CategorySortBoard;
