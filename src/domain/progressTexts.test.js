import {
  formatDomainScore,
  formatLongestSpan,
  formatPlayCount,
} from './progressTexts';

const NEVER_PLAYED = { playCount: 0, lastPlayedDate: null };
const PLAYED_LONG_AGO = { playCount: 0, lastPlayedDate: '2026-06-01' };

test.each([
  ['0 out of 100', { score: 0, games: [] }],
  ['Not played yet', { score: null, games: [NEVER_PLAYED, NEVER_PLAYED] }],
  [
    'Not played yet in the last 30 days',
    { score: null, games: [NEVER_PLAYED, PLAYED_LONG_AGO] },
  ],
])('formats a domain as "%s"', (expectedText, domain) => {
  expect(formatDomainScore(domain)).toBe(expectedText);
});

test.each([
  ['Played 1 time', { playCount: 1 }],
  ['Not played yet', NEVER_PLAYED],
  ['Not played yet in the last 30 days', PLAYED_LONG_AGO],
])('formats a game as "%s"', (expectedText, game) => {
  expect(formatPlayCount(game)).toBe(expectedText);
});

test.each([
  [2, 6, 5, 'Longest list: 6 words. The 30 days before: 5.'],
  [2, 6, 0, 'Longest list: 6 words.'],
  [2, 0, 5, 'Longest list: none yet. The 30 days before: 5.'],
  [2, 0, 0, null],
  [0, 0, 5, null],
])(
  'formats playCount=%d, longestSpan=%d and previousLongestSpan=%d as %p',
  (playCount, longestSpan, previousLongestSpan, expectedText) => {
    expect(
      formatLongestSpan({
        gameId: 'wordRecall',
        playCount,
        longestSpan,
        previousLongestSpan,
      }),
    ).toBe(expectedText);
  },
);
