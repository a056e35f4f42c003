export const MEDICAL_STATEMENT =
  'Memory Porch is a wellness and organization tool, not a medical device. It does not diagnose, treat or prevent any condition.';

export const SCORE_NOTE =
  'Games adjust to you, so a lower score does not mean your memory is worse.';
