import { View } from 'react-native';
import AppText from '../../components/AppText';
import FadeIn from '../../components/FadeIn';
import Picture from '../../components/Picture';
import { useAppearance } from '../../context/AppearanceContext';
import { createRange } from '../../utils/arrays';

/** Shows `items` one at a time, and `picture` before the showing phase starts. */
const ShowingCard = ({
  items,
  phase,
  stepIndex,
  isBlank,
  picture,
  accent,
  textVariant,
}) => {
  const { colors } = useAppearance();
  const isShowing = phase === 'showing';

  return (
    <View className="grow justify-center gap-4">
      <View
        className="max-h-72 min-h-44 grow items-center justify-center rounded-[32px]"
        style={{ backgroundColor: colors[`${accent}-tint`] }}
      >
        {!isShowing && <Picture source={picture} size={112} />}
        {isShowing && !isBlank && (
          <FadeIn key={stepIndex}>
            <AppText variant={textVariant} color={accent}>
              {items[stepIndex]}
            </AppText>
          </FadeIn>
        )}
      </View>
      <View className="flex-row justify-center gap-2.5">
        {createRange(items.length).map(index => (
          <View
            key={index}
            className="h-4 w-4 rounded-full"
            style={{
              backgroundColor:
                colors[isShowing && index <= stepIndex ? accent : 'track'],
            }}
          />
        ))}
      </View>
    </View>
  );
};

export default ShowingCard;
