import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Shell, WithoutStore } from './src/navigation/Shell';
import { useLaunch } from './src/store/useLaunch';

export default function App(): ReactElement {
  const launch = useLaunch();
  const isOpening = launch.status === 'opening';
  useEffect(() => {
    if (!isOpening) SplashScreen.hide();
  }, [isOpening]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {launch.status === 'open' && (
          <Provider key={launch.turn} store={launch.store}>
            <Shell />
          </Provider>
        )}
        {launch.status === 'slow' && <WithoutStore cause="slow" />}
        {launch.status === 'failed' && <WithoutStore cause="launch" onRetry={launch.retry} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
