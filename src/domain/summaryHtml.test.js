import { buildMedication } from '../../dev/scenarios/records';
import { LOGO_MARKUP } from '../constants/logoMarkup';
import { MEDICAL_STATEMENT, SCORE_NOTE } from '../constants/text';
import { createSummaryHtml } from './summaryHtml';

const PROGRESS = {
  dateWindow: { startDate: '2026-12-10', endDate: '2027-01-08' },
  playedDates: ['2026-12-24', '2027-01-07', '2027-01-08'],
  sessionCount: 4,
  streak: 2,
  domainScores: [
    { domainId: 'memory', score: 82 },
    { domainId: 'attention', score: 0 },
  ],
};

const createHtml = (medications = null) =>
  createSummaryHtml({ progress: PROGRESS, medications });

test.each([
  ['the app name', '<h1>Memory Porch'],
  ['the inline logo', LOGO_MARKUP],
  ['the date range', 'December 10, 2026 to January 8, 2027'],
  ['the sessions count', 'Sessions</dt><dd>4<'],
  ['the played days', '3 of 30'],
  ['the streak', '2 days in a row'],
  ['a bar as long as the score', '<rect width="82%"'],
  ['the meaning of a domain', 'Remembering pictures and words'],
  ['the note on scores', SCORE_NOTE],
  ['the medical statement', MEDICAL_STATEMENT],
])('contains %s', (_, expectedText) => {
  expect(createHtml()).toContain(expectedText);
});

test('does not mark a score of 0 as unplayed', () => {
  expect(createHtml()).not.toContain('Not played yet');
});

test('omits the medication section unless it is requested', () => {
  expect(createHtml()).not.toContain('Medications');
});

test('states that a requested medication list is empty', () => {
  expect(createHtml([])).toContain('none saved in the app');
});

test('lists the dose, times and notes of a medication', () => {
  const medication = buildMedication({
    times: ['08:00', '18:00'],
    notes: 'Sundays only.',
  });

  expect(createHtml([medication])).toMatch(
    /Metformin.*500 mg.*8:00\sAM, 6:00\sPM.*Sundays only\./s,
  );
});

test.each(['name', 'dose', 'notes'])(
  'escapes the %s of a medication',
  field => {
    const html = createHtml([buildMedication({ [field]: '<script>A&D' })]);

    expect(html).toContain('&lt;script&gt;A&amp;D');
    expect(html).not.toContain('<script');
  },
);
