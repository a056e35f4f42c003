import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import CheckBadge from '../common/CheckBadge';

/** During feedback the correct bin is filled in, and a wrong choice is named. */
const Bin = ({
  bin,
  accent,
  maxTextScale,
  isEnabled,
  isCorrect,
  isChosen,
  onPress,
  ref,
}) => {
  const { colors, isShortScreen, isStacked } = useAppearance();
  const textColor = isCorrect ? 'surface' : accent;
  const caption =
    isChosen && !isCorrect
      ? 'Your answer'
      : `${bin.sortedCount + (isCorrect ? 1 : 0)} sorted`;

  return (
    <AppPressable
      ref={ref}
      label={bin.name}
      disabled={!isEnabled}
      onPress={onPress}
      minHeight={isShortScreen || isStacked ? 64 : 112}
      className="items-center justify-center rounded-b-[32px] rounded-t-2xl border-[3px] p-1"
      style={{
        borderColor: colors[accent],
        backgroundColor: colors[isCorrect ? accent : `${accent}-tint`],
      }}
    >
      <AppText variant="button" maxScale={maxTextScale} color={textColor}>
        {bin.name}
      </AppText>
      {!isStacked && (
        <AppText variant="detail" color={textColor}>
          {caption}
        </AppText>
      )}
      {isCorrect && <CheckBadge isOnEdge />}
    </AppPressable>
  );
};

export default Bin;
