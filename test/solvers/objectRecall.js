export const listCorrectInputs = turn => [turn.correctChoice];
