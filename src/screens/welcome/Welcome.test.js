import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

test('the next launch opens Today with the chosen length', async () => {
  const { relaunchApp } = await renderApp({ settings: { onboarded: false } });
  await pressControl('radio', '5 minutes');
  await pressButton('Start');

  await relaunchApp();

  expect(
    screen.getByRole('button', { name: 'Session length, 5 minutes' }),
  ).toBeOnTheScreen();
});
