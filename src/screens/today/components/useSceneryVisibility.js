import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../../context/AppearanceContext';
import { listDoseGroups } from '../../../domain/doses/doseGroups';
import { hasRoomForScenery } from '../../../domain/porch';
import { useAppStateListener } from '../../../hooks/useAppStateListener';
import { useClock } from '../../../hooks/useClock';

/**
 * Tells whether the porch has room for more than its sky. It uses the first
 * `doseRecords` of each visit, so that a tick never moves the page.
 */
export const useSceneryVisibility = doseRecords => {
  const navigation = useNavigation();
  const clock = useClock();
  const { textScale } = useAppearance();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [visitRecords, setVisitRecords] = useState(null);

  useEffect(
    () => setVisitRecords(records => records ?? doseRecords),
    [doseRecords],
  );
  useEffect(
    () => navigation.addListener('blur', () => setVisitRecords(null)),
    [navigation],
  );
  // Resuming the app starts a visit without a reload.
  useAppStateListener('background', () => setVisitRecords(doseRecords));

  const { medications = [], ticks = [] } = visitRecords ?? doseRecords ?? {};
  return hasRoomForScenery({
    doseGroups: listDoseGroups(medications, ticks, clock),
    safeAreaHeight: height - insets.top - insets.bottom,
    textScale,
  });
};
