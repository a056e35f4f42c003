import { pressEach, readCue, readTitle } from './prompt';

/** Returns the person whose relationship the question announces. */
const findAskedPerson = people =>
  people.find(person => person.relationship === readCue().split(', ').at(-1));

export const answerTurn = async ({ people }) => {
  if (readTitle() === 'Who is this?') {
    await pressEach([findAskedPerson(people).name]);
  }
};
