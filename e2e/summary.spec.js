const { expect, test } = require('@playwright/test');
const { createLongestScenario } = require('../dev/scenarios/areas');
const { buildMedication } = require('../dev/scenarios/records');
const { DOMAIN_IDS } = require('../src/constants/progress');
const { createSummaryHtml } = require('../src/domain/summaryHtml');
const { createRange } = require('../src/utils/arrays');
const { openApp } = require('./openApp');

// WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt.
const PRINT_SCALES = { Chromium: 1, WebKit: 0.8 / 0.75 };
// The 540 pt between the margins, at WebKit's scale.
const MIN_PRINTABLE_WIDTH_PX = 675;

const PROGRESS = {
  dateWindow: { startDate: '2026-12-10', endDate: '2027-01-08' },
  playedDates: ['2027-01-08'],
  sessionCount: 30,
  streak: 3653,
  domainScores: DOMAIN_IDS.map(domainId => ({ domainId, score: 100 })),
};

const showSummary = (page, medications) =>
  page.setContent(createSummaryHtml({ progress: PROGRESS, medications }));

const countPrintedPages = async (page, scale) => {
  const pdf = await page.pdf({ format: 'Letter', scale });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
};

const buildMedications = count =>
  createRange(count).map(() => buildMedication());

const PAGE_COUNT_CASES = [
  ['no medication section', null, 1],
  ['0 medications', [], 1],
  ['5 medications', buildMedications(5), 1],
  ['25 medications', buildMedications(25), 2],
];

for (const [engineName, scale] of Object.entries(PRINT_SCALES)) {
  for (const [caseName, medications, pageCount] of PAGE_COUNT_CASES) {
    test(`the progress summary with ${caseName} ends on page ${pageCount} at ${engineName}'s scale`, async ({
      page,
    }) => {
      await showSummary(page, medications);

      expect(await countPrintedPages(page, scale)).toBe(pageCount);
    });
  }
}

test('the progress summary shows medication names as typed', async ({
  page,
}) => {
  const names = ['Аспирин', '阿司匹林', 'A&D <5 mg'];

  await showSummary(
    page,
    names.map(name => buildMedication({ name })),
  );

  await expect(page.locator('.medication-name')).toHaveText(names);
});

test('the progress summary keeps the longest text within the margins', async ({
  page,
}) => {
  await page.setViewportSize({ width: MIN_PRINTABLE_WIDTH_PX, height: 900 });

  await showSummary(page, [
    ...createLongestScenario().records.medications,
    buildMedication({
      name: 'W'.repeat(60),
      dose: 'W'.repeat(40),
      notes: 'W'.repeat(500),
    }),
  ]);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    MIN_PRINTABLE_WIDTH_PX,
  );
});

test('the preview opens the exported progress summary', async ({
  context,
  page,
}) => {
  const app = await openApp(page, { scenario: 'sample' });
  await app.openTab('Progress');

  const [summaryPage] = await Promise.all([
    context.waitForEvent('page'),
    app.findControl('button', 'Export summary').click(),
  ]);

  await expect(summaryPage.getByText('18 of 30')).toBeVisible();
});
