import { createFeedbackPrompt } from './createFeedbackPrompt';

const createTitle = isCorrect =>
  createFeedbackPrompt({ turn: { correctChoice: 'Rosa' }, marks: [isCorrect] })
    .title;

test('confirms a correct answer', () => {
  expect(createTitle(true)).toBe("That's right");
});

test('neither confirms a miss nor calls it wrong', () => {
  expect(createTitle(false)).not.toMatch(/right|wrong/i);
});
