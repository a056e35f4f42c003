import { memo } from 'react';
import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import { calculateCellSize } from '../common/calculateCellSize';
import { usePieceStyle } from '../common/usePieceStyle';
import { UNDO } from './rules';

const KEY_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  [0, UNDO],
];

const Keypad = ({ onInput }) => {
  const { contentWidth, isShortScreen } = useAppearance();
  const pieceStyle = usePieceStyle();
  const gap = isShortScreen ? 6 : 12;
  const width = calculateCellSize(contentWidth, KEY_ROWS[0].length, gap);

  const renderDigitKey = digit => (
    <AppPressable
      key={digit}
      label={String(digit)}
      debounce="cell"
      className="items-center justify-center"
      style={{ ...pieceStyle, width }}
      onPress={() => onInput(digit)}
    >
      <AppText variant="title" color="on-piece" maxScale={1.25}>
        {digit}
      </AppText>
    </AppPressable>
  );

  const undoKey = (
    <AppPressable
      key={UNDO}
      label="Undo"
      debounce="none"
      className="items-center justify-center rounded-[20px] border-2 border-outline bg-surface"
      style={{ width }}
      onPress={() => onInput(UNDO)}
    >
      <AppText weight="bold" maxScale={1.4}>
        Undo
      </AppText>
    </AppPressable>
  );

  return (
    <View className="grow" style={{ gap }}>
      {KEY_ROWS.map((inputs, rowIndex) => (
        <View
          key={rowIndex}
          className="grow flex-row justify-end"
          style={{ gap }}
        >
          {inputs.map(input =>
            input === UNDO ? undoKey : renderDigitKey(input),
          )}
        </View>
      ))}
    </View>
  );
};

export default memo(Keypad);
