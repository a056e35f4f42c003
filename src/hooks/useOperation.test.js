import { act, renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../context/ServicesContext';
import { createStore } from '../store/createStore';
import { useOperation } from './useOperation';

/** Returns the hook's `runOperation` for an operation that runs `thunk`. */
const renderOperation = thunk => {
  const services = { logger: { logError: jest.fn() } };
  const store = createStore(services);
  const { result } = renderHook(() => useOperation(() => thunk), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoreProvider store={store}>{children}</StoreProvider>
      </ServicesContext>
    ),
  });
  return result.current[0];
};

test('ignores a call that overlaps a running one', async () => {
  const thunk = jest.fn().mockResolvedValue();
  const runOperation = renderOperation(thunk);

  const results = await act(() =>
    Promise.all([runOperation(), runOperation()]),
  );

  expect(results.map(({ status }) => status)).toEqual(['succeeded', 'ignored']);
  expect(thunk).toHaveBeenCalledTimes(1);
});

test.each([
  ['success', () => Promise.resolve()],
  ['failure', () => Promise.reject(new Error('Disk full'))],
])('runs again after a %s', async (_, firstThunk) => {
  const runOperation = renderOperation(
    jest.fn().mockImplementationOnce(firstThunk),
  );
  await act(runOperation);

  const { status } = await act(runOperation);

  expect(status).toBe('succeeded');
});
