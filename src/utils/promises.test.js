import { applyTimeout } from './promises';

test('resolves the value of a promise that settles in time', async () => {
  await expect(applyTimeout(Promise.resolve(7), 1000)).resolves.toBe(7);
});

test('passes on a rejection', async () => {
  const error = new Error('Write failed');

  await expect(applyTimeout(Promise.reject(error), 1000)).rejects.toBe(error);
});

test('rejects after the timeout', async () => {
  const result = applyTimeout(new Promise(() => {}), 1000);

  jest.advanceTimersByTime(1000);

  await expect(result).rejects.toThrow('timeoutMs=1000');
});

test('clears its timer once the promise settles', async () => {
  await applyTimeout(Promise.resolve(), 1000);

  expect(jest.getTimerCount()).toBe(0);
});
