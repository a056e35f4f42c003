const { expect, test } = require('@playwright/test');
const { buildSample } = require('../../dev/scenarios/areas/safety');
const { buildMedication } = require('../../dev/scenarios/records');
const { createCardContent } = require('../../src/domain/emergencyCard');
const {
  createEmergencyCardHtml,
} = require('../../src/domain/pdf/emergencyCardHtml');
const { createRange } = require('../../src/utils/arrays');

const CURRENT_DATE = '2027-01-08';
// The 540 by 720 pt between the margins, in WebKit's CSS pixels of 0.8 pt.
const PRINTABLE_SIZE = { width: 675, height: 900 };

const {
  emergencyCards: [SAMPLE_CARD],
  emergencyContacts: SAMPLE_CONTACTS,
} = buildSample();

const showCard = async (page, records) => {
  const content = createCardContent({
    card: SAMPLE_CARD,
    contacts: SAMPLE_CONTACTS,
    currentDate: CURRENT_DATE,
    ...records,
  });
  await page.setViewportSize(PRINTABLE_SIZE);
  await page.setContent(createEmergencyCardHtml(content, CURRENT_DATE));
};

/** Resolves each match of `pattern` in an entry that occupies several lines. */
const listBrokenMatches = (page, pattern) =>
  page.locator('.entry, .entry *').evaluateAll(
    (elements, matchPattern) =>
      elements
        .flatMap(element => [...element.childNodes])
        .filter(node => node.nodeType === Node.TEXT_NODE)
        .flatMap(node =>
          [...node.data.matchAll(matchPattern)].filter(match => {
            const range = document.createRange();
            range.setStart(node, match.index);
            range.setEnd(node, match.index + match[0].length);
            return range.getClientRects().length > 1;
          }),
        )
        .map(match => match[0]),
    pattern,
  );

for (const [partName, selector, medicationCount] of [
  ['refrigerator sheet', 'main', 12],
  ['wallet copy', 'aside', 25],
]) {
  test(`the emergency card's ${partName} fits one page with ${medicationCount} medications`, async ({
    page,
  }) => {
    await showCard(page, {
      medications: createRange(medicationCount).map(() => buildMedication()),
    });

    const { height } = await page.locator(selector).boundingBox();

    expect(height).toBeLessThanOrEqual(PRINTABLE_SIZE.height);
  });
}

test('the emergency card shows every field as typed, in both copies', async ({
  page,
}) => {
  const text = `<i>A&amp;D</i> "5 units" 'x' $& 阿司匹林`;
  const fieldCount = 9;

  await showCard(page, {
    card: {
      name: text,
      allergies: text,
      conditions: text,
      doctor: text,
      address: text,
    },
    medications: [buildMedication({ name: text, dose: text })],
    contacts: [{ name: text, relationship: text, phone: '911' }],
  });

  const pageText = await page.locator('body').textContent();
  expect(pageText.split(text).length - 1).toBe(2 * fieldCount);
});

test('the emergency card breaks no drug name or amount', async ({ page }) => {
  const name = 'Elvitegravir/cobicistat/emtricitabine/tenofovir alafenamide';

  await showCard(page, {
    medications: createRange(name.length).map(index =>
      buildMedication({
        name: name.slice(0, index + 1),
        dose: '1,500 mg or 10 mL',
      }),
    ),
  });

  expect(await listBrokenMatches(page, /[\d,]+\sm[gL]|[a-z]+/gi)).toEqual([]);
});

test('the emergency card keeps the longest words within the margins', async ({
  page,
}) => {
  await showCard(page, {
    card: { name: 'W'.repeat(60), allergies: `1 ${'W'.repeat(498)}` },
    medications: [
      buildMedication({ name: 'W'.repeat(60), dose: '8'.repeat(40) }),
    ],
  });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(
    PRINTABLE_SIZE.width,
  );
});
