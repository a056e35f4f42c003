import { pressEach, readCue, readTitle } from './prompt';

export const findAskedObject = objectPlaces =>
  objectPlaces.find(({ item }) => item === readCue());

export const answerTurn = async ({ objectPlaces }) => {
  if (readTitle() === 'Where is this kept?') {
    await pressEach([findAskedObject(objectPlaces).location]);
  }
};
