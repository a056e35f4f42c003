import { TEXT_SCALES } from '../constants/settings';

// Estimated heights on Today. `FRAME` is the porch, the session card, the
// headings above a dose and the tab bar. `e2e/layout/today.spec.js` checks them.
const FRAME = { fixedHeight: 420, textHeight: 180 };
const DOSE_ROW = { fixedHeight: 30, textHeight: 50 };
const PAST_DOSE_TEXT = { fixedHeight: 0, textHeight: 48 };

const estimateHeight = ({ fixedHeight, textHeight }, textScale) =>
  fixedHeight + textHeight * textScale;

/** The porch is decoration, so it is hidden wherever text needs its space or contrast. */
export const isPorchVisible = ({ isHighContrast, isShortScreen, textScale }) =>
  !isHighContrast && !isShortScreen && textScale <= TEXT_SCALES.large;

/** Tells whether the first open dose is on the first screen below the whole porch. */
export const canFitScenery = ({ doseGroups, safeAreaHeight, textScale }) => {
  const groupIndex = doseGroups.findIndex(
    ({ status }) => status !== 'finished',
  );
  if (groupIndex === -1) {
    return true;
  }
  // Each earlier group is collapsed to one row, and open rows come first.
  const rowCount = groupIndex + 1;
  const isPast = doseGroups[groupIndex].status === 'past';
  return (
    estimateHeight(FRAME, textScale) +
      rowCount * estimateHeight(DOSE_ROW, textScale) +
      (isPast ? estimateHeight(PAST_DOSE_TEXT, textScale) : 0) <=
    safeAreaHeight
  );
};
