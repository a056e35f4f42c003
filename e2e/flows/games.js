const {
  findCard,
  matchAllCards,
  pressFirstBin,
  tapColors,
  waitForAnswerPhase,
} = require('../players');

const UNSCROLLED = { isUnscrolled: true };
const FEEDBACK_TITLE = /^(You found|That's right|Good try)/;

const visitShowingPhase = async (app, options) => {
  await app.checkState('ready', 'You will see', options);
  await app.pressButton("I'm ready");
  await app.checkState('showing', /^(Remember|Watch) th/, options);
  await waitForAnswerPhase(app);
};

const submitAnswer = async (app, options) => {
  await app.checkState('answering', 'Done', options);
  await app.pressButton('Done');
  await app.checkState('feedback', FEEDBACK_TITLE, options);
};

const visitRecallGame = async app => {
  await app.checkState('question', 'Show me');
  await app.pressElement(app.page.getByRole('button').nth(1));
  await app.checkState('feedback', FEEDBACK_TITLE);
  await app.pressButton('Next');
  await app.pressButton('Show me');
  await app.checkState('revealed', 'The answer is:');
};

const VISITS_BY_GAME_NAME = {
  'Memory Match': async app => {
    await app.pressElement(findCard(app, 0));
    await app.checkState('answering', 'pairs found', UNSCROLLED);
    await matchAllCards(app);
    await app.checkState('feedback', 'You found every pair', UNSCROLLED);
  },
  'Word Recall': async app => {
    await visitShowingPhase(app);
    await app.pressElement(app.page.getByRole('checkbox').nth(0));
    await app.pressElement(app.page.getByRole('checkbox').nth(3));
    await submitAnswer(app);
  },
  'Number Sequence': async app => {
    await visitShowingPhase(app);
    await app.pressButton('4');
    await app.pressButton('9');
    await submitAnswer(app);
  },
  'Pattern Recognition': async app => {
    await visitShowingPhase(app, UNSCROLLED);
    await app.pressButton('Row 1, column 2, empty');
    await app.pressButton('Row 2, column 3, empty');
    await submitAnswer(app, UNSCROLLED);
  },
  'Color Sequence': async app => {
    await visitShowingPhase(app, UNSCROLLED);
    await app.checkState('answering', 'Tap the colors in order', UNSCROLLED);
    await tapColors(app);
    await app.checkState('feedback', FEEDBACK_TITLE, UNSCROLLED);
  },
  'Category Sort': async app => {
    await app.checkState('answering', 'Where does this go?');
    await pressFirstBin(app);
    await app.checkState('feedback', FEEDBACK_TITLE);
  },
  'Faces & Names': visitRecallGame,
  'Object Recall': visitRecallGame,
};

const visitGame = async (app, gameName, hasInstructionsState) => {
  const checkState = (stateName, ...rest) =>
    app.checkState(`${gameName} ${stateName}`, ...rest);

  await app.pressButton(new RegExp(`^${gameName}`));
  if (hasInstructionsState) {
    await checkState('instructions', /^Start$/);
  }
  await app.pressButton('Start');
  await VISITS_BY_GAME_NAME[gameName]({ ...app, checkState });
  await app.pressButton('Pause');
  await app.pressButton('Stop');
};

const createGamesFlow = (
  scenario,
  gameNames = Object.keys(VISITS_BY_GAME_NAME),
) => ({
  name: `games ${scenario}`,
  query: { scenario },
  run: async app => {
    await app.openTab('Games');
    for (const gameName of gameNames) {
      await visitGame(app, gameName, scenario === 'level1');
    }
  },
});

module.exports = [
  createGamesFlow('level1'),
  createGamesFlow('level10'),
  createGamesFlow('longest', ['Faces & Names', 'Object Recall']),
  {
    name: 'games list',
    query: { scenario: 'single' },
    run: async app => {
      await app.openTab('Games');
      await app.checkState('locked games', 'Add 3 people to unlock');
      await app.pressButton(/^Word Recall/);
      await app.pressButton('Try a practice round');
      await app.checkState('practice', 'Practice');
      await app.pressButton('Pause');
      await app.checkState('paused', 'Paused');
      await app.pressButton('Stop');
      await app.checkState('after practice', 'That was practice');
    },
  },
];
