import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const renderWelcome = () => renderApp({ settings: { onboarded: false } });

test('states that the app is not a medical device', async () => {
  await renderWelcome();

  expect(screen.getByText(/not a medical device/)).toBeOnTheScreen();
});

test('"Larger text" applies at once', async () => {
  await renderWelcome();

  await pressControl('switch', 'Larger text');

  expect(screen.getByText('Larger text')).toHaveStyle({ fontSize: 26 });
});

test('the next launch opens Today with the chosen length', async () => {
  const { relaunchApp } = await renderWelcome();
  await pressControl('radio', '5 minutes');
  await pressButton('Start');

  await relaunchApp();

  expect(
    screen.getByRole('button', { name: 'Session length, 5 minutes' }),
  ).toBeOnTheScreen();
});
