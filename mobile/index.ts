import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { reportError, startCrashReports } from './src/device/crashReports';
import { buildSettings } from './src/device/settings';
import './src/tasks';

startCrashReports(buildSettings.sentryDsn);
SplashScreen.preventAutoHideAsync().catch(reportError);
registerRootComponent(App);
