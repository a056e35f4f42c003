import { pressEach, watchShowingPhase } from './prompt';

export const answerTurn = async () =>
  pressEach([...(await watchShowingPhase()), 'Done']);
