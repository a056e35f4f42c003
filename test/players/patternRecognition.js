import { pressEach, watchShowingPhase } from './prompt';

export const answerTurn = async () => {
  const [pattern] = await watchShowingPhase();
  const cellLabels = pattern.split('. ').map(cell => `${cell}, empty`);
  await pressEach([...cellLabels, 'Done']);
};
