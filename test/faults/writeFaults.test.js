import { failEachCall } from './faultHarness';
import { OPERATION_CASES } from './operationCases';

const pickKeys = (state, keys) =>
  Object.fromEntries(keys.map(key => [key, state[key]]));

describe.each(OPERATION_CASES)('$name', operationCase => {
  // `label` appears in the output of a failed assertion.
  const selectAtomicState = (state, label) => ({
    label,
    ...pickKeys(state, operationCase.atomicKeys),
  });

  test('changes the state without a fault', async () => {
    const { oldState, newState } = await failEachCall(operationCase);

    expect(selectAtomicState(newState)).not.toEqual(
      selectAtomicState(oldState),
    );
  });

  test('makes a call whose fault it reports', async () => {
    const { faults } = await failEachCall(operationCase);

    expect(faults.map(fault => fault.isSuccess)).toContain(false);
  });

  test('leaves the old state or the new state after each fault', async () => {
    const { oldState, newState, faults } = await failEachCall(operationCase);

    for (const { label, isSuccess, stateAfterFault } of faults) {
      // An operation may report success only with the new state.
      const expectedStates = isSuccess ? [newState] : [oldState, newState];
      expect(
        expectedStates.map(state => selectAtomicState(state, label)),
      ).toContainEqual(selectAtomicState(stateAfterFault, label));
    }
  });

  test('reaches the new state on a retry after each fault', async () => {
    const { newState, faults } = await failEachCall(operationCase);

    for (const { label, stateAfterRetry } of faults) {
      expect({ label, ...stateAfterRetry }).toEqual({ label, ...newState });
    }
  });
});
