import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../context/ServicesContext';
import { createStore } from '../store/createStore';
import { useOptimisticValue } from './useOptimisticValue';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** Renders the hook with the value 'open' and starts a change to 'ticked'. */
const startChange = () => {
  const services = { logger: { logError: jest.fn() } };
  const store = createStore(services);
  const writes = [];
  const operation = () => () =>
    new Promise((resolve, reject) => writes.push({ resolve, reject }));
  useIsFocused.mockReturnValue(true);
  const { result, rerender } = renderHook(
    storedValue => useOptimisticValue(storedValue, operation),
    {
      initialProps: 'open',
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <StoreProvider store={store}>{children}</StoreProvider>
        </ServicesContext>
      ),
    },
  );
  const changeValue = value =>
    act(() => {
      result.current[1](value);
    });
  changeValue('ticked');
  return { writes, rerender, changeValue, getValue: () => result.current[0] };
};

test('keeps the expected value through a reload during the write', () => {
  const { getValue, rerender } = startChange();

  rerender('outdated');

  expect(getValue()).toBe('ticked');
});

test('keeps the expected value between the write and its reload', async () => {
  const { getValue, writes } = startChange();

  await act(async () => writes[0].resolve());

  expect(getValue()).toBe('ticked');
});

test('shows the stored value after the reload', async () => {
  const { getValue, rerender, writes } = startChange();
  await act(async () => writes[0].resolve());

  rerender('ticked at 9:41');

  expect(getValue()).toBe('ticked at 9:41');
});

test('shows the stored value after a failure', async () => {
  const { getValue, writes } = startChange();

  await act(async () => writes[0].reject(new Error('Disk full')));

  expect(getValue()).toBe('open');
});

test('shows the stored value once the screen is left', async () => {
  const { getValue, rerender, writes } = startChange();
  await act(async () => writes[0].resolve());

  useIsFocused.mockReturnValue(false);
  rerender('open');

  expect(getValue()).toBe('open');
});

test('does not show a change that it ignores', () => {
  const { changeValue, getValue } = startChange();

  changeValue('open');

  expect(getValue()).toBe('ticked');
});
