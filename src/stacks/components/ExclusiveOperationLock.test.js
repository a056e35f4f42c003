import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { openTab, pressAndroidBack } from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import { runExclusively } from '../../operations/commitWrite';

/** Resolves a function that ends the operation. */
const startOperationInSettings = async () => {
  await renderScreen(() => null);
  await openTab('Settings');
  const { store } = screen.UNSAFE_getByType(StoreProvider).props;
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  let resolveOperation;
  const operation = new Promise(resolve => (resolveOperation = resolve));
  act(() => {
    store.dispatch(runExclusively('sharePdf', () => operation));
  });
  platform.restore();
  return () => act(async () => resolveOperation());
};

test('keeps the user on the screen and says why', async () => {
  await startOperationInSettings();

  await openTab('Today');
  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(
    screen.getByText('Please wait while your PDF is made.'),
  ).toBeOnTheScreen();
});

test("frees Android's back when the operation ends", async () => {
  const endOperation = await startOperationInSettings();

  await endOperation();
  await pressAndroidBack();

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
