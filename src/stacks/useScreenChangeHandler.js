import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { EDITOR_ROUTES_BY_TABLE } from '../constants/routes';
import { useCurrentDate } from '../context/ClockContext';
import { clearSavedRecord } from '../store/editorSlice';
import { hideMessage } from '../utils/messages';

const EDITOR_ROUTE_NAMES = Object.values(EDITOR_ROUTES_BY_TABLE);

/**
 * Returns the handler of navigation state changes. Leaving a screen removes its
 * message and its "Saved" mark. An editor sets that mark for the next screen,
 * and a new day removes it.
 */
export const useScreenChangeHandler = navigationRef => {
  const dispatch = useDispatch();
  const routeRef = useRef(null);
  const currentDate = useCurrentDate();

  useEffect(() => {
    dispatch(clearSavedRecord());
  }, [dispatch, currentDate]);

  return () => {
    const previousRoute = routeRef.current;
    routeRef.current = navigationRef.getCurrentRoute();
    if (!previousRoute || previousRoute.key === routeRef.current.key) {
      return;
    }
    hideMessage();
    if (!EDITOR_ROUTE_NAMES.includes(previousRoute.name)) {
      dispatch(clearSavedRecord());
    }
  };
};
