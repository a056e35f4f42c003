import { createFeedbackPrompt } from './createFeedbackPrompt';

const createTitle = isCorrect =>
  createFeedbackPrompt(
    { turn: { correctChoice: 'Rosa' }, marks: [isCorrect] },
    { missTitle: 'Here is the name' },
  ).title;

test('confirms a correct answer', () => {
  expect(createTitle(true)).toBe("That's right");
});

test('does not confirm a miss', () => {
  expect(createTitle(false)).toBe('Here is the name');
});
