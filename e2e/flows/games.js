const { waitForAnswerPhase } = require('../players/span');

/** Wins one round of Color Sequence by the colors that the prompt announces. */
const repeatColors = async app => {
  const heading = app.page.getByRole('heading', { name: /^Watch/ });
  const colorNames = [];
  await app.pressButton('Next');
  while (await heading.isVisible()) {
    colorNames.push((await heading.getAttribute('aria-label')).split(': ')[1]);
    await app.pressButton('Next');
  }
  for (const name of [...colorNames, 'Next']) {
    await app.pressButton(name);
  }
};

module.exports = [
  {
    name: 'games list',
    query: { scenario: 'single' },
    run: async app => {
      await app.openTab('Games');
      await app.checkState('locked games', 'Add 3 people to unlock');
      await app.pressButton(/^Number Sequence/);
      await app.pressButton('Practice');
      await waitForAnswerPhase(app);
      await app.pressButton('Done');
      await app.checkState('hint', 'First tap the numbers.');
      await app.pressButton('Pause');
      await app.checkState('paused', 'Show the numbers again');
      await app.pressButton('Stop');
      await app.checkState('after practice', 'That was practice');
    },
  },
  {
    name: 'games result',
    query: { scenario: 'sample', isScreenReaderEnabled: true },
    run: async app => {
      await app.openTab('Games');
      await app.checkState('played games', 'Played yesterday');
      await app.pressButton(/^Color Sequence/);
      await app.pressButton('Start');
      while (await app.findControl('button', 'Pause').isVisible()) {
        await repeatColors(app);
      }
      await app.checkState('best result', 'Your best yet');
      await app.pressButton('Too easy? Make it harder');
      await app.checkState('made harder', 'It will be harder next time.');
    },
  },
];
