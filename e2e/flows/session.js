const { playGame } = require('../players');

module.exports = [
  {
    name: 'session',
    run: async app => {
      await app.pressButton('Session length, 7 minutes');
      await app.checkState('length dialog', 'How long this time?');
      await app.pressButton('Cancel');
      await app.pressButton('Start daily session');
      await app.checkState('instructions', /^Skip$/);
      await app.updateDevice({ failingCalls: ['database.write'] });
      await playGame(app);
      await app.checkState('failed save', "Couldn't save this game");
      await app.pressButton('Stop');
      await app.checkState('unsaved result', 'Leave without saving?');
      await app.pressButton('Stay');
      await app.updateDevice({ failingCalls: [] });
      await app.pressButton('Try saving again');
      await app.checkState('result', /^Next$/);
      await app.pressButton('Next');
      await app.pressButton('Skip this game');
      await playGame(app);
      await app.pressButton('Next');
      await app.checkState('summary', "That's today's session");
      await app.pressButton('Back to Today');
      await app.checkState('done for today', 'Done for today');
    },
  },
];
