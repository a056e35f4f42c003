import { describeResult } from './describeResult';

const GAME = { id: 'numberSequence', resultUnit: 'sequences' };

test('counts the marks and names their unit', () => {
  expect(describeResult(GAME, [true, false, true], null)).toMatchObject({
    title: 'You found 2\u00A0of\u00A03',
    detail: 'sequences',
  });
});

test('shows no zero', () => {
  expect(describeResult(GAME, [false, false], null)).toMatchObject({
    title: 'You finished',
    detail: 'Thank you for playing.',
  });
});
