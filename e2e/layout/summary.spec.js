const { expect, test } = require('@playwright/test');
const { buildMedication } = require('../../dev/scenarios/records');
const { renderDocument } = require('../../src/domain/pdf/markup');
const {
  renderMedications,
} = require('../../src/domain/pdf/summaryMedications');
const { SUMMARY_STYLES } = require('../../src/domain/pdf/summaryStyles');
const { openApp } = require('../openApp');
const { findLayoutProblems } = require('./findLayoutProblems');

// WebKit prints a CSS pixel as 0.8 pt, and Chromium as 0.75 pt.
const WEBKIT_PRINT_SCALE = 0.8 / 0.75;
// The 540 pt between the margins, at WebKit's scale.
const MIN_PRINTABLE_WIDTH_PX = 675;

test('the summary breaks no drug name or amount and keeps its margins', async ({
  page,
}) => {
  const medications = [
    ['Fluticasone/Salmeterol inhalation powder', '250mcg/50mcg'],
    [
      'Amlodipine/Valsartan/Hydrochlorothiazide film-coated tablets',
      '10mg/320mg/25mg',
    ],
    [
      'Sulfamethoxazole-Trimethoprim double strength tablets by mouth',
      '800 mg/160 mg',
    ],
  ].map(([name, dose]) => ({
    ...buildMedication({ name, dose }),
    tickGroups: [],
  }));
  await page.setViewportSize({ width: MIN_PRINTABLE_WIDTH_PX, height: 900 });

  await page.setContent(
    renderDocument({
      title: 'Summary',
      styles: SUMMARY_STYLES,
      body: renderMedications(medications, '2027-01-08'),
    }),
  );

  const problems = await findLayoutProblems(page);
  // Paper is read at another size than a phone.
  expect(problems.filter(problem => !problem.startsWith('small-text'))).toEqual(
    [],
  );
});

test("the scores of a month fit on one page at WebKit's scale", async ({
  context,
  page,
}) => {
  const app = await openApp(page, { scenario: 'sample' });
  await app.openTab('Progress');
  await app.pressControl('checkbox', 'Include my name and allergies');

  const [summaryPage] = await Promise.all([
    context.waitForEvent('page'),
    app.findControl('button', 'Export summary').click(),
  ]);
  await summaryPage.getByText('18 of 30').waitFor();
  const pdf = await summaryPage.pdf({
    format: 'Letter',
    scale: WEBKIT_PRINT_SCALE,
  });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});
