// Players with perfect memory. They use only accessible roles and names.
import { screen } from '@testing-library/react-native';
import { PICTURE_CATEGORIES } from '../src/games/pictureCategories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  pressElement,
} from './actions';

const POLL_INTERVAL_MS = 700;

const getName = element =>
  element.props.accessibilityLabel ?? element.props['aria-label'];

const queryButton = name => screen.queryByRole('button', { name });

/** Returns what the prompt says about the board, such as "Word 1 of 3: Kettle". */
export const readCue = () =>
  getName(screen.getByRole('heading')).replace(/^.*?, /, '');

const isShowing = () =>
  screen.queryByRole('heading', { name: /^(Remember|Watch) th/ }) !== null;

/** Presses "Next" if the phase offers it, and otherwise lets its timer run. */
const advancePhase = durationMs =>
  queryButton('Next') ? pressButton('Next') : advanceTime(durationMs);

/** Starts a showing phase and resolves the items that it shows. */
export const watchShowingPhase = async () => {
  await pressButton("I'm ready");
  const items = [];
  while (isShowing()) {
    const [, item] = readCue().split(': ');
    if (item !== items.at(-1)) {
      items.push(item);
    }
    await advancePhase(POLL_INTERVAL_MS);
  }
  return items;
};

export const getCards = () => screen.getAllByLabelText(/^Card \d+,/);

const matchCards = async () => {
  const names = [];
  const openCard = async index => {
    await pressElement(getCards()[index]);
    names[index] = getName(getCards()[index]).split(', ')[1];
  };

  while (names.length < getCards().length) {
    const firstIndex = names.length;
    await openCard(firstIndex);
    const knownIndex = names.indexOf(names[firstIndex]);
    const secondIndex = knownIndex < firstIndex ? knownIndex : firstIndex + 1;
    await openCard(secondIndex);
    const partnerIndex = names.indexOf(names[secondIndex]);
    if (secondIndex > firstIndex && partnerIndex < firstIndex) {
      await openCard(partnerIndex);
      await openCard(secondIndex);
    }
  }
};

const pressEach = async (role, names) => {
  for (const name of names) {
    await pressControl(role, name);
  }
};

export const findCategoryName = itemName =>
  PICTURE_CATEGORIES.find(category =>
    category.items.some(item => item.name === itemName),
  ).name;

/** Functions that answer the current turn correctly, by game name. */
export const PLAYERS = {
  'Memory Match': matchCards,
  'Word Recall': async () => {
    await pressEach('checkbox', await watchShowingPhase());
    await pressButton('Done');
  },
  'Number Sequence': async () =>
    pressEach('button', [...(await watchShowingPhase()), 'Done']),
  'Pattern Recognition': async () => {
    const [pattern] = await watchShowingPhase();
    await pressEach('button', [
      ...pattern.split('. ').map(cell => `${cell}, empty`),
      'Done',
    ]);
  },
  'Color Sequence': async () => pressEach('button', await watchShowingPhase()),
  'Category Sort': () => pressButton(findCategoryName(readCue())),
  'Faces & Names': ({ people }) =>
    pressButton(
      people.find(person => readCue().endsWith(`, ${person.relationship}`))
        .name,
    ),
  'Object Recall': ({ objectPlaces }) =>
    pressButton(objectPlaces.find(({ item }) => item === readCue()).location),
};

export const openGame = async gameName => {
  await openTab('Games');
  await pressButton(new RegExp(`^${gameName},`));
};

export const startGame = async gameName => {
  await openGame(gameName);
  await pressButton('Start');
};

const leaveFeedback = () => advancePhase(2000);

/** Plays the remaining turns, up to the result card. `records` are the saved records. */
export const finishGame = async (gameName, records) => {
  while (queryButton('Pause')) {
    await PLAYERS[gameName](records);
    await leaveFeedback();
  }
};

/** Plays a game from the Games list and returns to that list. */
export const playGame = async gameName => {
  await startGame(gameName);
  await finishGame(gameName);
  await pressButton('Next');
};

/** Plays the session's game from its instructions to its result, and resolves its name. */
export const playSessionGame = async () => {
  const gameName = screen.getByRole('heading').props.children;
  await pressButton('Start');
  await finishGame(gameName);
  return gameName;
};
