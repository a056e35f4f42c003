const { subDays } = require('date-fns/subDays');

// The large scenario's history ends yesterday, which then has 30 of 30 days.
const setClockToYesterday = async app => {
  const currentTime = await app.page.evaluate(() => Date.now());
  await app.page.clock.setSystemTime(subDays(currentTime, 1));
  await app.advanceTime(60_000);
};

module.exports = [
  {
    name: 'progress empty',
    run: async app => {
      await app.openTab('Progress');
      await app.checkState('overview', 'Choose a game');
      await app.pressButton(/^Association/);
      await app.checkState('locked games', 'Add 3 people to unlock');
    },
  },
  {
    name: 'progress single',
    query: { scenario: 'single' },
    run: async app => {
      await app.openTab('Progress');
      await app.checkState('overview', 'You played on 1 of');
      await app.pressButton(/^Memory,/);
      await app.checkState('chart', 'Played 1 time');
    },
  },
  {
    name: 'progress sample',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Progress');
      await app.checkState('overview', 'You played on 18 of');
      await app.pressButton(/^Your garden/);
      await app.checkState('garden', 'Next to bloom');
      await app.pressButton('Back');
      await app.pressButton(/^Attention/);
      await app.checkState('chart', 'Games for this score');
    },
  },
  {
    name: 'progress large',
    query: { scenario: 'large' },
    run: async app => {
      await setClockToYesterday(app);
      await app.openTab('Progress');
      await app.checkState('overview', 'You played on 30 of');
      await app.pressButton(/^Memory,/);
      await app.checkState('chart', 'Games for this score');
    },
  },
  {
    name: 'progress export',
    query: { scenario: 'sample', failingCalls: 'pdfGenerator.generatePdf' },
    run: async app => {
      await app.openTab('Progress');
      await app.pressControl('checkbox', 'Include my medications');
      await app.pressButton('Export summary');
      await app.checkState('failed', "Couldn't create the file");
      await app.pressButton('OK');
      await app.updateDevice({
        failingCalls: [],
        pendingCalls: ['pdfGenerator.generatePdf'],
      });
      await app.pressButton('Export summary');
      await app.checkState('busy', 'Making your PDF');
    },
  },
  {
    name: 'progress simplified',
    query: { scenario: 'sample', simplified: true },
    run: async app => {
      await app.pressButton('Progress');
      await app.checkState('overview', 'You played on 18 of');
      await app.updateDevice({ failingCalls: ['database.read'] });
      await app.pressButton(/^Executive function/);
      await app.checkState('load error', "Couldn't load this");
    },
  },
];
