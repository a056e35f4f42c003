// Runs an operation once without a fault, then once per service call with that
// call failing. `describeWriteFaults.js` documents the fields of an `operationCase`.
import { SimulatedFailure } from '../../dev/fakes/faults';
import { readSettings } from '../../src/operations/settings';
import { selectSession } from '../../src/store/sessionSlice';
import { selectSettings } from '../../src/store/settingsSlice';
import { readTablesWithPhotos } from '../backupData';
import { createTestStore } from '../createTestServices';
import { SCENARIO } from './scenario';

const FAILURE_STATUSES = ['failed', 'settingsFailed'];

// Matches a UUID unless it has the prefix of the record builders' ids.
const GENERATED_ID = /(?!00000000-0000)[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

/** Generated ids are random, so two runs are comparable only without them. */
const maskGeneratedIds = state =>
  JSON.parse(JSON.stringify(state).replace(GENERATED_ID, 'generated-id'));

/** Rejects if a record refers to a photo file that does not exist. */
const readAppState = async context => {
  const { device, services, store } = context;
  return maskGeneratedIds({
    records: await readTablesWithPhotos(context),
    photoFileCount: (await services.fileSystem.listPhotoNames()).length,
    session: selectSession(store.getState()),
    storedSettings: readSettings(services),
    appliedSettings: selectSettings(store.getState()),
    reminder: device.reminder,
  });
};

/** Rethrows any error but the one injected at `failingCallIndex`. */
const runAttempt = async ({ device, store }, thunk, failingCallIndex) => {
  const callNames = [];
  device.onCall = callName => {
    callNames.push(callName);
    if (callNames.length - 1 === failingCallIndex) {
      throw new SimulatedFailure(`Simulated failure of ${callName}`);
    }
  };

  try {
    const status = await store.dispatch(thunk);
    return { callNames, isSuccess: !FAILURE_STATUSES.includes(status) };
  } catch (error) {
    if (!((error.cause ?? error) instanceof SimulatedFailure)) {
      throw error;
    }
    return { callNames, isSuccess: false };
  } finally {
    device.onCall = () => {};
  }
};

const createContext = async ({
  scenario = SCENARIO,
  device,
  prepareContext,
}) => {
  const context = await createTestStore({ ...scenario, device });
  await prepareContext?.(context);
  return context;
};

/**
 * Resolves the `oldState` and `newState` of a run without a fault, and `faults`,
 * one per service call of that run. Each fault starts on a new device and has
 * a `label`, `isSuccess`, `stateAfterFault` and `stateAfterRetry`.
 */
export const failEachCall = async operationCase => {
  const { thunk, readState = readAppState } = operationCase;
  const baselineContext = await createContext(operationCase);
  const oldState = await readState(baselineContext);
  const { callNames } = await runAttempt(baselineContext, thunk);
  const newState = await readState(baselineContext);

  const faults = [];
  for (const [callIndex, callName] of callNames.entries()) {
    const label = `${callName} at callIndex=${callIndex}`;
    const context = await createContext(operationCase);
    const attempt = await runAttempt(context, thunk, callIndex);
    if (attempt.callNames[callIndex] !== callName) {
      throw new Error(`The operation did not call ${label}`);
    }
    const stateAfterFault = await readState(context);
    await runAttempt(context, thunk);
    faults.push({
      label,
      isSuccess: attempt.isSuccess,
      stateAfterFault,
      stateAfterRetry: await readState(context),
    });
  }
  return { oldState, newState, faults };
};
