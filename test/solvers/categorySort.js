export const listCorrectInputs = turn => [turn.correctBinName];
