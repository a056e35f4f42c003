import AppPressable from '../../components/AppPressable';
import { joinLabelParts } from '../../utils/text';
import BasketFace from './BasketFace';

const Basket = ({ bin, frame, disabled, isCorrect, onPress, ...faceProps }) => (
  <AppPressable
    label={joinLabelParts(bin.name, isCorrect && 'Correct answer')}
    disabled={disabled}
    onPress={() => onPress(bin.name)}
    className="absolute items-center justify-end pb-1"
    style={frame}
  >
    <BasketFace
      {...faceProps}
      bin={bin}
      width={frame.width}
      height={frame.height}
      isCorrect={isCorrect}
    />
  </AppPressable>
);

export default Basket;
