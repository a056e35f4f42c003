import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import MessageHost from './src/components/MessageHost';
import PageStatusBar from './src/components/PageStatusBar';
import ThemeRoot from './src/components/ThemeRoot';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { ClockProvider } from './src/context/ClockContext';
import { PressFilterContext } from './src/context/PressFilterContext';
import { ServicesContext } from './src/context/ServicesContext';
import { createPressFilter } from './src/domain/pressFilter';
import { readSettings } from './src/operations/settings';
import ErrorBoundary from './src/screens/startup/ErrorBoundary';
import StartupGate from './src/screens/startup/StartupGate';
import Navigation from './src/stacks/Navigation';
import { createStore } from './src/store/createStore';

const App = ({ services }) => {
  const [store] = useState(() => createStore(services, readSettings(services)));
  const [pressFilter] = useState(createPressFilter);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PressFilterContext value={pressFilter}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <ThemeRoot className="flex-1 bg-page">
                  <PageStatusBar />
                  <MessageHost>
                    <ErrorBoundary>
                      <StartupGate>
                        <ClockProvider>
                          <Navigation />
                        </ClockProvider>
                      </StartupGate>
                    </ErrorBoundary>
                  </MessageHost>
                </ThemeRoot>
              </AppearanceProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </PressFilterContext>
      </StoreProvider>
    </ServicesContext>
  );
};

export default App;
