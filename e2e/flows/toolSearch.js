const SEARCH_LABEL = 'Find anything you saved';

/** Opens the read-only view of the first match of `query` named `resultName`. */
const visitRecord = async (app, query, resultName) => {
  await app.enterText(SEARCH_LABEL, query);
  await app.pressElement(app.findControl('button', resultName).first());
  await app.checkState(`view of ${query}`, /^Edit$/);
  await app.pressButton('Back');
};

module.exports = [
  {
    name: 'tools search',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Memory Tools');
      for (const [stateName, query, expectedText] of [
        ['matches', 'd', /\d+ matches/],
        ['past appointment', 'dentist', 'Past'],
        ['near spelling', 'glases', 'Did you mean'],
        ['partial match', 'bad allergies', 'Closest to your words'],
        ['incomplete', 'where did I put', 'Keep typing'],
        ['no match', 'zebra', 'Nothing matches that'],
      ]) {
        await app.enterText(SEARCH_LABEL, query);
        await app.checkState(stateName, expectedText);
      }
      await visitRecord(app, 'who is Rosa', /^Rosa Diaz/);
      await visitRecord(app, 'keys', /^House keys/);
      await visitRecord(app, 'call Sam', /^Sam Okafor/);
      await visitRecord(app, 'metformin', /^Metformin/);
      await visitRecord(app, 'eye', /^Eye check/);
    },
  },
  {
    name: 'tools search longest',
    query: { scenario: 'longest' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.enterText(SEARCH_LABEL, 'garden');
      await app.checkState('matches', /\d+ matches/);
      for (const query of ['contact', 'medication', 'note', 'routine']) {
        await visitRecord(app, query, /Whitfield/);
      }
    },
  },
];
