import { TEXT_SCALES } from '../constants/settings';

/** The porch is decoration, so it is hidden wherever text needs its space or contrast. */
export const isPorchVisible = ({ isHighContrast, isShortScreen, textScale }) =>
  !isHighContrast && !isShortScreen && textScale <= TEXT_SCALES.large;
