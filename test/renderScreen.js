import { ROUTES } from '../src/constants/routes';
import { TAB_SCREEN_LOADERS } from '../src/stacks/screenLoaders';
import { renderApp } from './renderApp';

/**
 * Like `renderApp`, and faster: the component `Screen` replaces Today, for the
 * rest of the test file.
 */
export const renderScreen = (Screen, options) => {
  jest.spyOn(TAB_SCREEN_LOADERS, ROUTES.TODAY).mockReturnValue(Screen);
  return renderApp(options);
};
