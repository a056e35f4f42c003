const fs = require('node:fs');

const AXE_SOURCE = fs.readFileSync(
  require.resolve('axe-core/axe.min.js'),
  'utf8',
);

const AXE_RULES = [
  'aria-allowed-attr',
  'aria-command-name',
  'aria-dialog-name',
  'aria-required-attr',
  'aria-required-parent',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast-enhanced',
  'empty-heading',
  'image-alt',
  'label',
  'nested-interactive',
  'role-img-alt',
];

// WCAG accepts less for large text. This app requires 7:1 at every size.
const CONTRAST_CHECK = {
  id: 'color-contrast-enhanced',
  options: {
    ignoreLength: true,
    contrastRatio: { normal: { expected: 7 }, large: { expected: 7 } },
  },
};

const installChecks = async page => {
  // axe-core waits on timers, and the page's clock is paused.
  await page.addScriptTag({
    content: `(setTimeout => {${AXE_SOURCE}})(window.nativeSetTimeout ?? window.setTimeout)`,
  });
  await page.evaluate(
    check => window.axe.configure({ checks: [check] }),
    CONTRAST_CHECK,
  );
  await page.addScriptTag({ path: require.resolve('./pageHelpers') });
  await page.addScriptTag({ path: require.resolve('./geometryChecks') });
  await page.addScriptTag({ path: require.resolve('./overlapChecks') });
};

/** Resolves a line per problem. With `isUnscrolled`, scrolling is one too. */
const findLayoutProblems = async (page, options = {}) => {
  if (await page.evaluate(() => !window.axe)) {
    await installChecks(page);
  }
  const axeProblems = await page.evaluate(async runOnly => {
    const root = document.querySelector('[aria-modal="true"]') ?? document.body;
    const { violations } = await window.axe.run(root, {
      runOnly,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.slice(-120)}`),
    );
  }, AXE_RULES);
  const geometryProblems = await page.evaluate(
    checkOptions => [
      ...window.findOverlapProblems(),
      ...window.findGeometryProblems(checkOptions),
    ],
    options,
  );
  return [...axeProblems, ...geometryProblems];
};

module.exports = { findLayoutProblems };
