import './setup/installStyles';
import { render, screen } from '@testing-library/react-native';
import App from '../App';
import { advanceTime } from './actions';
import { createTestServices } from './createTestServices';

const launchApp = async services => {
  render(<App services={services} />);
  await advanceTime(0);
};

/**
 * Launches the whole app and waits for its first screen. It takes the options
 * of `createTestServices`. The user is onboarded unless `settings` says otherwise.
 */
export const renderApp = async options => {
  const context = await createTestServices(options);
  await launchApp(context.services);

  const relaunchApp = async () => {
    screen.unmount();
    await launchApp(context.services);
  };
  return { ...context, relaunchApp };
};
