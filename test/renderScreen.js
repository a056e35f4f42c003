import { useEffect } from 'react';
import { ROUTES } from '../src/constants/routes';
import { TAB_SCREEN_LOADERS } from '../src/stacks/screenLoaders';
import { renderApp } from './renderApp';

let todayLoaderSpy;

afterEach(() => todayLoaderSpy?.mockRestore());

/** Like `renderApp`, and faster: the component `Screen` replaces Today. */
export const renderScreen = (Screen, options) => {
  todayLoaderSpy = jest
    .spyOn(TAB_SCREEN_LOADERS, ROUTES.TODAY)
    .mockReturnValue(Screen);
  return renderApp(options);
};

/** Opens `routeName` with `params` above an empty Today, on the first launch only. */
export const renderRoute = (routeName, { params, ...options } = {}) => {
  let isFirstLaunch = true;
  const Redirect = ({ navigation }) => {
    useEffect(() => {
      if (isFirstLaunch) {
        isFirstLaunch = false;
        navigation.navigate(routeName, params);
      }
    }, [navigation]);
    return null;
  };
  return renderScreen(Redirect, options);
};
