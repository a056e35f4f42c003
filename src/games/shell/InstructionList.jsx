import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import { useVoiceGuidance } from '../../hooks/useVoiceGuidance';

const InstructionList = ({ game }) => {
  const { isLargeScreen, isStacked } = useAppearance();

  useVoiceGuidance(`${game.name}. ${game.instructions.join(' ')}`);

  return (
    <View className="gap-3.5">
      {game.instructions.map((instruction, index) => (
        <View key={instruction} className="flex-row items-center gap-3.5">
          {!isStacked && (
            <View
              aria-hidden
              className="h-10 w-10 items-center justify-center rounded-full bg-inset"
            >
              <AppText weight="bold" maxScale={1.3}>
                {index + 1}
              </AppText>
            </View>
          )}
          <AppText
            variant={isLargeScreen ? 'heading' : 'body'}
            weight="regular"
            className="flex-1"
          >
            {instruction}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default InstructionList;
