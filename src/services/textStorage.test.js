import { createMMKV } from 'react-native-mmkv';
import { createTextStorage } from './textStorage';

// Under Jest, MMKV uses its own in-memory store but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

const SETTINGS_TEXT = '{"textScale":1.3}';

test('reads undefined before the first write', () => {
  expect(createTextStorage('memory-porch', 'settings').read()).toBeUndefined();
});

test('reads the written text', () => {
  const storage = createTextStorage('memory-porch', 'settings');

  storage.write(SETTINGS_TEXT);

  expect(storage.read()).toBe(SETTINGS_TEXT);
});

test('reads undefined after clearing', () => {
  const storage = createTextStorage('memory-porch', 'settings');
  storage.write(SETTINGS_TEXT);

  storage.clear();

  expect(storage.read()).toBeUndefined();
});

test('throws when a write fails', () => {
  createMMKV.mockReturnValueOnce({
    set: key => {
      throw new Error(`Failed to set value for key "${key}"!`);
    },
  });
  const storage = createTextStorage('memory-porch', 'settings');

  expect(() => storage.write(SETTINGS_TEXT)).toThrow('Failed to set value');
});
