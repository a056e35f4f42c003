import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import Icon from '../../components/Icon';
import { useAppearance } from '../../context/AppearanceContext';

/** A square that holds a leaf if `isFilled`, or a dot if `hasDot`. */
const PatternSquare = ({ size, isFilled, hasDot = false }) => {
  const { colors } = useAppearance();

  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Rect
          x={1}
          y={1}
          width={size - 2}
          height={size - 2}
          rx={size * 0.22}
          fill={isFilled ? colors.teal : colors.surface}
          stroke={isFilled ? colors.teal : colors.outline}
          strokeWidth={2}
        />
        {hasDot && (
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={size * 0.12}
            fill={colors.outline}
          />
        )}
      </Svg>
      {isFilled && (
        <View className="absolute inset-0 items-center justify-center">
          <Icon icon={faLeaf} color="teal-tint" size={size * 0.5} />
        </View>
      )}
    </View>
  );
};

export default PatternSquare;
