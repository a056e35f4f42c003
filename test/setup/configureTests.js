import { format } from 'node:util';
import fc from 'fast-check';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

fc.configureGlobal({
  seed: 20270108,
  numRuns: 100,
  // Shrinking a long counterexample would otherwise look like a hang.
  interruptAfterTimeLimit: 60_000,
  markInterruptAsFailure: true,
});

// React captures a stack for each element. Jest's limit of 100 makes that slow.
Error.stackTraceLimit = 12;

let consoleMessages;

const recordConsoleMessage = (...parts) =>
  consoleMessages.push(format(...parts));

// Every test starts on Friday, January 8, 2027, at 9:41 AM in New York.
beforeEach(() => {
  setTimeZone('America/New_York');
  jest.useFakeTimers({ now: new Date('2027-01-08T09:41:00-05:00') });
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${consoleMessages.join('\n')}`,
    );
  }
});
