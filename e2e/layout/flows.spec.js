const { expect, test } = require('@playwright/test');
const { FLOWS } = require('../flows');
const { PHONE_PROFILES } = require('../profiles');
const { runFlow } = require('../runFlow');
const { findLayoutProblems } = require('./findLayoutProblems');

for (const profile of PHONE_PROFILES) {
  for (const flow of FLOWS) {
    test(`${flow.name} has no layout problem on ${profile.name}`, ({ page }) =>
      runFlow(page, flow, profile, async (stateName, options) => {
        expect
          .soft(await findLayoutProblems(page, options), stateName)
          .toEqual([]);
      }));
  }
}
