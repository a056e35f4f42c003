import { memo } from 'react';
import Afternoon from '../../assets/images/porch/afternoon.svg';
import Evening from '../../assets/images/porch/evening.svg';
import Morning from '../../assets/images/porch/morning.svg';
import Night from '../../assets/images/porch/night.svg';

const createScene = (Picture, skyColor, isSkyDark = false) => ({
  // The porch renders each minute.
  Picture: memo(Picture),
  barStyle: isSkyDark ? 'light-content' : 'dark-content',
  colors: { page: skyColor, foreground: isSkyDark ? '#FFFFFF' : '#111827' },
});

/** The keys are the day periods. A sky is the same in light and dark mode. */
export const PORCH_SCENES = {
  morning: createScene(Morning, '#FDEBC8'),
  afternoon: createScene(Afternoon, '#D5ECF8'),
  evening: createScene(Evening, '#FBD9C4'),
  night: createScene(Night, '#1B2748', true),
};
