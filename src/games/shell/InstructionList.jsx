import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import { useVoiceGuidance } from '../../hooks/useVoiceGuidance';

const InstructionList = ({ game }) => {
  const { isCompact } = useAppearance();

  useVoiceGuidance(`${game.name}. ${game.instructions.join(' ')}`);

  return (
    <View className="gap-3.5">
      {game.instructions.map((instruction, index) => (
        <View key={instruction} className="flex-row items-center gap-3.5">
          {!isCompact && (
            <View
              aria-hidden
              className="h-11 w-11 items-center justify-center rounded-full bg-primary-tint"
            >
              <AppText weight="bold" color="primary" maxScale={1.3}>
                {index + 1}
              </AppText>
            </View>
          )}
          <AppText className="flex-1">{instruction}</AppText>
        </View>
      ))}
    </View>
  );
};

export default InstructionList;
