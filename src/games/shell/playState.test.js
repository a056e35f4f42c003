import fc from 'fast-check';
import { SINGLE_CHOICE_ANSWER } from '../common/answers';
import numberRules from '../numberSequence/rules';
import { getOutcome } from './getOutcome';
import {
  canShowAgain,
  createPlayState,
  getTimeoutMs,
  isGameComplete,
  reducePlayState,
} from './playState';

const NUMBER_GAME = createPlayState({
  rules: numberRules,
  turns: [
    { roundIndex: 0, items: [4, 9], digitDurationMs: 1500 },
    { roundIndex: 1, items: [1, 2, 3], digitDurationMs: 1500 },
  ],
  timeMs: 0,
});

const CHOICE_GAME = createPlayState({
  rules: {
    ...SINGLE_CHOICE_ANSWER,
    markTurn: (_, answer) => [answer === 1],
    getFeedbackDurationMs: ({ marks }) => (marks[0] ? 1200 : null),
    listRecallOutcomes: history => history.map(({ answer }) => answer),
  },
  turns: [{ roundIndex: 0, isStudy: true }, { roundIndex: 0 }],
  timeMs: 0,
});

const FIRST_SHOWING = ['next', 'next', 'next'];
const SECOND_SHOWING = ['next', 'next', 'next', 'next', 'next'];
const FIRST_ROUND = [...FIRST_SHOWING, 4, 9, 'submit'];

/** A number among `steps` is an input, and a string is an action type. */
const applySteps = (initialState, steps, timeMs = 0) =>
  steps
    .map(step =>
      typeof step === 'number'
        ? { type: 'input', input: step }
        : { type: step },
    )
    .reduce(
      (state, action) => reducePlayState(state, { ...action, timeMs }),
      initialState,
    );

test('timers lead from the lead-in through each item and blank to the answer', () => {
  const timeouts = [];
  let state = NUMBER_GAME;

  while (getTimeoutMs(state) !== null) {
    timeouts.push(getTimeoutMs(state));
    state = applySteps(state, ['timeout']);
  }

  expect(timeouts).toEqual([2000, 1500, 300, 1500, 300]);
  expect(state.phase).toBe('answering');
});

test('one "Next" leads from feedback to the next lead-in, with an empty answer', () => {
  const state = applySteps(NUMBER_GAME, [...FIRST_ROUND, 'next']);

  expect(state).toMatchObject({ phase: 'leadIn', turnIndex: 1, answer: [] });
});

test.each([
  ['an input while showing', ['next'], 4],
  ['a submit while showing', ['next'], 'submit'],
  ['"Next" while answering', FIRST_SHOWING, 'next'],
  ['a second submit', FIRST_ROUND, 'submit'],
  ['a timeout while paused', ['pause'], 'timeout'],
])('ignores %s', (_, steps, ignoredStep) => {
  const state = applySteps(NUMBER_GAME, steps);

  expect(applySteps(state, [ignoredStep])).toBe(state);
});

test('"Done" with an empty answer explains, and the round goes on', () => {
  const state = applySteps(NUMBER_GAME, [...FIRST_SHOWING, 'submit']);

  expect(state).toMatchObject({
    phase: 'answering',
    hint: 'First tap the numbers.',
    history: [],
  });
});

test('an input beyond the limit explains, and keeps the answer', () => {
  const state = applySteps(NUMBER_GAME, [...FIRST_SHOWING, 4, 9, 5]);

  expect(state).toMatchObject({
    answer: [4, 9],
    hint: 'To change one, tap Undo.',
  });
});

test.each([[['submit', 4]], [[4, 9, 5, 'submit']]])(
  'the last of %j removes the hint',
  steps => {
    const state = applySteps(NUMBER_GAME, [...FIRST_SHOWING, ...steps]);

    expect(state.hint).toBeNull();
  },
);

test('the latest answer decides whether feedback is timed', () => {
  const game = { ...CHOICE_GAME, remainingTurns: [{}, {}] };

  const state = applySteps(game, ['next', 2, 'next', 1]);

  expect(getTimeoutMs(state)).toBe(1200);
});

describe('after a pause', () => {
  test('a showing phase starts over', () => {
    const state = applySteps(NUMBER_GAME, ['next', 'next', 'pause', 'resume']);

    expect(state).toMatchObject({ phase: 'leadIn', stepIndex: 0 });
  });

  test.each([
    ['resume', { phase: 'answering', answer: [4] }],
    ['showAgain', { phase: 'leadIn', answer: [] }],
  ])('%s on a partial answer gives %j', (action, expectedState) => {
    const steps = [...FIRST_SHOWING, 4, 'pause', action];

    expect(applySteps(NUMBER_GAME, steps)).toMatchObject({
      ...expectedState,
      turnIndex: 0,
      isPaused: false,
    });
  });

  test.each([
    ['an unanswered round', NUMBER_GAME, FIRST_SHOWING, true],
    ['an answered round', NUMBER_GAME, FIRST_ROUND, false],
    ['a game without items', CHOICE_GAME, ['next'], false],
  ])('decides whether %s can be shown again', (_, game, steps, expected) => {
    expect(canShowAgain(applySteps(game, [...steps, 'pause']))).toBe(expected);
  });
});

describe('the outcome', () => {
  test.each([
    [[4, 9], [1, 2, 3], [true, true], 3],
    [[4, 9], [1, 2, 4], [true, false], 2],
    [[9, 4], [1], [false, false], null],
  ])(
    'of %j and %j has marks %j and span %s',
    (first, second, marks, longestSpan) => {
      const state = applySteps(NUMBER_GAME, [
        ...[...FIRST_SHOWING, ...first, 'submit'],
        ...[...SECOND_SHOWING, ...second, 'submit'],
      ]);

      expect(getOutcome(state)).toMatchObject({ marks, longestSpan });
    },
  );

  test('has no mark for a study turn', () => {
    const state = applySteps(CHOICE_GAME, ['next', 1]);

    expect(getOutcome(state).marks).toEqual([true]);
  });

  test("has the game's recall outcomes", () => {
    const state = applySteps(CHOICE_GAME, ['next', 2]);

    expect(getOutcome(state).recallOutcomes).toEqual([2]);
  });

  test('counts neither a pause nor the last feedback in its duration', () => {
    const paused = applySteps(CHOICE_GAME, ['pause'], 20_000);
    const resumed = applySteps(paused, ['resume'], 80_000);
    const completed = applySteps(resumed, ['next', 1], 90_000);

    const finished = applySteps(completed, ['next'], 99_000);

    expect(getOutcome(finished).durationSec).toBe(30);
  });
});

test('in any order of actions, a game is complete with exactly one mark a round', () => {
  const actions = ['next', 'timeout', 'submit', 'pause', 'resume', 'showAgain'];
  const stepsArbitrary = fc.array(fc.constantFrom(...actions, 4, 9), {
    maxLength: 300,
    size: 'max',
  });

  fc.assert(
    fc.property(stepsArbitrary, steps => {
      const state = applySteps(NUMBER_GAME, steps);

      expect(isGameComplete(state)).toBe(getOutcome(state).marks.length === 2);
    }),
  );
});
