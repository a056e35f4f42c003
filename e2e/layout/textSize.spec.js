const { expect, test } = require('@playwright/test');
const { openApp } = require('../openApp');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
// Near the top edge, where any growth above the option moves another under the press.
const PRESS_OFFSET = { x: 40, y: 4 };

for (const viewport of VIEWPORTS) {
  test(`"Extra large" stays under a second press at a width of ${viewport.width}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    const app = await openApp(page, { scenario: 'empty' });
    await app.openTab('Settings');
    const option = app.findControl('radio', 'Extra large');
    const { x, y } = await option.boundingBox();
    const pressOption = () =>
      page.mouse.click(x + PRESS_OFFSET.x, y + PRESS_OFFSET.y);

    await pressOption();
    await app.advanceTime(1000);
    await pressOption();

    await expect(option).toBeChecked();
    expect(Math.abs((await option.boundingBox()).y - y)).toBeLessThan(
      PRESS_OFFSET.y,
    );
  });
}
