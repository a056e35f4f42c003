const { expect, test } = require('@playwright/test');
const { findLayoutProblems } = require('./findLayoutProblems');

const TARGET_STYLE = 'width: 80px; height: 80px; font-size: 20px';

const FAULTY_MARKUP_BY_RULE = {
  'small-target': '<button style="width: 80px; height: 50px">OK</button>',
  'small-text': '<div style="font-size: 17px">Note</div>',
  'color-contrast-enhanced': `
    <div style="height: 100px; overflow: hidden auto">
      <div style="margin-top: 2000px; font-size: 40px; color: #666">Note</div>
    </div>`,
  'missing-role': `<div tabindex="0" style="${TARGET_STYLE}">OK</div>`,
  'button-name': `<button style="${TARGET_STYLE}"></button>`,
  'horizontal-overflow': '<div style="width: 500px">Note</div>',
  'clipped-text': '<div style="height: 10px; overflow: hidden">Note</div>',
  'broken-word':
    '<div style="width: 40px; overflow-wrap: anywhere">Appointments</div>',
  overlap: `
    <div>Note</div>
    <button style="position: fixed; top: 0; ${TARGET_STYLE}">OK</button>`,
  'unreachable-control': `
    <button style="position: fixed; bottom: 0; ${TARGET_STYLE}">OK</button>
    <div role="tablist" style="position: fixed; bottom: 0">Tabs</div>`,
};

test('the layout check reports text far under the contrast limit', async ({
  page,
}) => {
  await page.setContent('<div style="font-size: 20px; color: #ccc">7</div>');

  const problems = await findLayoutProblems(page);

  expect(problems).toEqual([expect.stringContaining('color-contrast')]);
});

for (const [rule, markup] of Object.entries(FAULTY_MARKUP_BY_RULE)) {
  test(`the layout check reports ${rule}`, async ({ page }) => {
    await page.setContent(`<body style="font-size: 20px">${markup}</body>`);

    const problems = await findLayoutProblems(page);

    expect(problems).toContainEqual(expect.stringContaining(`${rule}:`));
  });
}
