export const MEDICAL_STATEMENT =
  'Memory Porch is a wellness and organization tool, not a medical device. It does not diagnose, treat or prevent any condition.';

export const SCORE_NOTE =
  'Games adjust to you, so a lower score does not mean your memory is worse.';

// A doctor or a paramedic would read "None", or a missing line, as a medical fact.
export const NOT_ENTERED_LABEL = 'Not entered';

export const PDF_ERROR_MESSAGE = "Couldn't create the file. Please try again.";
