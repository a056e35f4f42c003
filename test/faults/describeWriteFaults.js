import { failEachCall } from './faultHarness';

const pickKeys = (state, keys) =>
  Object.fromEntries(keys.map(key => [key, state[key]]));

const defineFaultTests = operationCase => {
  let outcome;
  const getOutcome = () => (outcome ??= failEachCall(operationCase));

  // `label` appears in the output of a failed assertion.
  const selectAtomicState = (state, label) => ({
    label,
    ...pickKeys(state, operationCase.atomicKeys),
  });

  test('changes the state without a fault', async () => {
    const { oldState, newState } = await getOutcome();

    expect(selectAtomicState(newState)).not.toEqual(
      selectAtomicState(oldState),
    );
  });

  test('makes a call whose fault it reports', async () => {
    const { faults } = await getOutcome();

    expect(faults.map(fault => fault.isSuccess)).toContain(false);
  });

  test('leaves the old state or the new state after each fault', async () => {
    const { oldState, newState, faults } = await getOutcome();

    for (const { label, isSuccess, stateAfterFault } of faults) {
      // An operation may report success only with the new state.
      const expectedStates = isSuccess ? [newState] : [oldState, newState];
      expect(
        expectedStates.map(state => selectAtomicState(state, label)),
      ).toContainEqual(selectAtomicState(stateAfterFault, label));
    }
  });

  test('reaches the new state on a retry after each fault', async () => {
    const { newState, faults } = await getOutcome();

    for (const { label, stateAfterRetry } of faults) {
      expect({ label, ...stateAfterRetry }).toEqual({ label, ...newState });
    }
  });
};

/**
 * Defines the fault tests of each thunk in `thunksByName`. The options are:
 * - `atomicKeys`, the keys of the compared state that must change together.
 * - `scenario` replaces the default of `scenario.js`.
 * - `device` overrides fields of `createDevice`.
 * - `prepareContext(context)` runs before the thunk, without faults.
 * - `readState(context)` resolves the compared state, instead of `readAppState`.
 */
export const describeWriteFaults = (thunksByName, options) =>
  describe.each(Object.entries(thunksByName))('%s', (_, thunk) => {
    defineFaultTests({ thunk, atomicKeys: ['records', 'session'], ...options });
  });
