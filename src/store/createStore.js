import { configureStore } from '@reduxjs/toolkit';
import dataVersionReducer from './dataVersionSlice';
import editorReducer from './editorSlice';
import exclusiveOperationReducer from './exclusiveOperationSlice';
import sessionReducer from './sessionSlice';
import settingsReducer from './settingsSlice';

/** Thunks receive `services` as their third argument. */
export const createStore = (services, settings) =>
  configureStore({
    reducer: {
      dataVersion: dataVersionReducer,
      editor: editorReducer,
      exclusiveOperation: exclusiveOperationReducer,
      session: sessionReducer,
      settings: settingsReducer,
    },
    preloadedState: { settings },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }),
  });
