import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../../context/AppearanceContext';
import { useClock } from '../../../context/ClockContext';
import { listDoseGroups } from '../../../domain/doses/doseGroups';
import { canFitScenery } from '../../../domain/porch';
import { useFocusScopedState } from '../../../hooks/useFocusScopedState';

const NO_RECORDS = { medications: [], ticks: [] };

/** Tells whether the porch has room for more than its sky. A tick counts from the next visit. */
export const useSceneryVisibility = ({ medications, ticks } = NO_RECORDS) => {
  const clock = useClock();
  const { textScale } = useAppearance();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [initialTicks] = useFocusScopedState(ticks);

  return canFitScenery({
    doseGroups: listDoseGroups(medications, initialTicks, clock),
    safeAreaHeight: height - insets.top - insets.bottom,
    textScale,
  });
};
