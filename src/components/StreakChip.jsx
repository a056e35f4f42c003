import Seedling from 'fluentui-emoji/icons/flat/seedling.svg';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { formatStreak } from '../domain/streak';
import AppText from './AppText';
import Picture from './Picture';

const StreakChip = ({ dayCount, className = '' }) => {
  const { colors, isHighContrast, isCompact } = useAppearance();
  const accent = dayCount > 0 ? 'amber' : 'neutral';

  return (
    <View
      className={`max-w-full flex-row items-center gap-2 rounded-[32px] px-3.5 py-1.5 ${isHighContrast ? 'border-2 border-outline' : ''} ${className}`}
      style={{
        backgroundColor: isHighContrast
          ? colors.surface
          : colors[`${accent}-tint`],
      }}
    >
      {!isCompact && <Picture source={Seedling} size={26} />}
      <AppText
        variant="detail"
        weight="bold"
        color={isHighContrast ? 'foreground' : accent}
        className="shrink"
      >
        {formatStreak(dayCount)}
      </AppText>
    </View>
  );
};

export default StreakChip;
