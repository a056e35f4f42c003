// What a player reads and does in every game, by accessible role and name alone.
import { screen } from '@testing-library/react-native';
import { advanceTime, pressElement } from '../actions';

// Shorter than the shortest display time, so that no item is skipped.
const POLL_INTERVAL_MS = 700;

const readHeading = () => {
  const { props } = screen.getByRole('heading');
  return props.accessibilityLabel ?? props['aria-label'];
};

export const readTitle = () => readHeading().split(', ')[0];

/** Returns what the prompt says about the board, such as "Word 1 of 3: Kettle". */
export const readCue = () => readHeading().replace(/^.*?, /, '');

/** Presses "Next" if the phase offers it, and otherwise lets its timer run. */
export const advancePhase = (durationMs = 2000) => {
  const nextButton = screen.queryByLabelText('Next');
  return nextButton ? pressElement(nextButton) : advanceTime(durationMs);
};

/** Passes the lead-in and the showing phase, and resolves the items shown. */
export const watchShowingPhase = async () => {
  await advancePhase();
  const items = [];
  while (/^(Remember|Watch) th/.test(readTitle())) {
    const [, item] = readCue().split(': ');
    if (item !== items.at(-1)) {
      items.push(item);
    }
    await advancePhase(POLL_INTERVAL_MS);
  }
  return items;
};

export const pressEach = async labels => {
  for (const label of labels) {
    await pressElement(screen.getByLabelText(label));
  }
};
