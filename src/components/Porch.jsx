import { useIsFocused } from '@react-navigation/native';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PORCH_SCENES } from '../constants/porchScenes';
import { useCurrentDateTime } from '../context/ClockContext';
import { getTimePart } from '../utils/dates';
import { getDayPeriod } from '../utils/times';
import ContentColumn from './ContentColumn';
import ThemeRoot from './ThemeRoot';

const PICTURE_HEIGHT = 480;
// Heights above the picture's bottom edge.
const RAIL_TOP = 46;
const PLANTS_TOP = 130;
const SUN_TOP = 150;

/**
 * A `Screen` banner with the scene of the current day period. The first card
 * overlaps it. `children` are text in the sky and `plants` stand on the rail.
 * With `isTextWide`, the text ends above the sun or moon instead of beside it.
 * Without `hasScenery`, only the sky and its text remain.
 */
const Porch = ({ plants, isTextWide, hasScenery = true, children }) => {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const dayPeriod = getDayPeriod(getTimePart(useCurrentDateTime()));
  const { Picture, colors, barStyle } = PORCH_SCENES[dayPeriod];
  const plantsHeight = (isTextWide ? SUN_TOP : PLANTS_TOP) - RAIL_TOP;

  return (
    <ThemeRoot
      colorOverrides={colors}
      className="-mb-[34px] overflow-hidden bg-page"
    >
      {/* The last one mounted wins. A remount would override `StatusBarBackdrop`. */}
      <StatusBar barStyle={isFocused ? barStyle : undefined} />
      {hasScenery && (
        <View aria-hidden className="absolute bottom-0">
          <Picture
            width={width}
            height={PICTURE_HEIGHT}
            preserveAspectRatio="xMidYMax slice"
          />
        </View>
      )}
      <View style={{ paddingTop: Math.max(insets.top, 16) }}>
        <ContentColumn className={hasScenery ? '' : 'pb-8'}>
          {children}
          {hasScenery && (
            <View
              className="items-start justify-end"
              style={{ height: plantsHeight, marginBottom: RAIL_TOP }}
            >
              {plants}
            </View>
          )}
        </ContentColumn>
      </View>
    </ThemeRoot>
  );
};

export default Porch;
