import { joinLabelParts } from '../utils/text';

/** Returns "Warfarin, 5 mg" for a medication or a tick. */
export const formatMedicationName = ({ name, dose }) =>
  joinLabelParts(name, dose);
