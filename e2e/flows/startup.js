module.exports = [
  {
    name: 'welcome',
    query: { onboarded: false },
    run: async app => {
      await app.checkState('first launch', 'How long each day?');
      await app.updateDevice({ failingCalls: ['settingsStorage.write'] });
      await app.pressButton('Start');
      await app.checkState('failed save', "Couldn't save that");
    },
  },
  {
    name: 'startup failure',
    query: { failingCalls: 'database.open' },
    run: app => app.checkState('message', "Couldn't open your information"),
  },
  {
    name: 'startup deletion failure',
    query: {
      settingsText: JSON.stringify('{"deletionPending":true}'),
      failingCalls: 'database.write',
    },
    run: app => app.checkState('message', "Couldn't finish deleting"),
  },
  {
    name: 'render error',
    query: { scenario: 'sample' },
    run: async app => {
      await app.openTab('Memory Tools');
      await app.updateDevice({ files: null });
      await app.pressButton(/^People/);
      await app.checkState('message', 'Something went wrong');
      // React logs the error that this flow causes.
      app.consoleErrors.shift();
    },
  },
  {
    name: 'startup newer schema',
    query: { scenario: 'newerSchema' },
    run: app => app.checkState('message', 'Please update Memory Porch'),
  },
];
