// What a user or the system does to a rendered app. Each action waits for the
// queries and writes that it starts.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const captureListeners = emitter => {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
};

export const appStateListeners = captureListeners(AppState);
const backListeners = captureListeners(BackHandler);

export const advanceTime = async durationMs => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

export const pressElement = async (element, event) => {
  fireEvent.press(element, event);
  await advanceTime(0);
};

/** Presses with coordinates, as a finger does, so the press debounce applies. */
export const touchElement = element =>
  pressElement(element, { nativeEvent: { pageX: 100, pageY: 100 } });

export const pressControl = (role, name) =>
  pressElement(screen.getByRole(role, { name }));

export const pressButton = name => pressControl('button', name);

export const openTab = name => pressControl('tab', name);

export const enterText = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

/** `state` is 'active', 'inactive' or 'background'. */
export const setAppState = async state => {
  act(() => [...appStateListeners].forEach(listener => listener(state)));
  await advanceTime(0);
};

export const pressAndroidBack = async () => {
  act(() => {
    [...backListeners].reverse().some(listener => listener());
  });
  await advanceTime(0);
};

/** Sends the app to the background and resumes it at the ISO 8601 `dateTime`. */
export const resumeAppAt = async dateTime => {
  await setAppState('background');
  jest.setSystemTime(new Date(dateTime));
  await setAppState('active');
};

export const openTool = async toolName => {
  await openTab('Memory Tools');
  await pressButton(new RegExp(`^${toolName},`));
};

/** Returns the accessible names of the matching controls, with plain spaces. */
export const listControlNames = (role, name) =>
  screen
    .queryAllByRole(role, { name })
    .map(control => control.props.accessibilityLabel.replace(/\s/g, ' '));
