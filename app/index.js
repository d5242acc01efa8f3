import 'react-native-gesture-handler';
import { createElement, useEffect } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createPhoneDevice } from './src/device/phone';
import { registerBackgroundTask } from './src/device/phone/backgroundTask';
import { runBackgroundUploads } from './src/services/uploads/backgroundUploads';

const device = createPhoneDevice({
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000',
});
const uploadTask = registerBackgroundTask((signal) => runBackgroundUploads(device, signal));

function PhoneApp() {
  useEffect(() => uploadTask.scheduleFetches(), []);
  return createElement(App, { device });
}

AppRegistry.registerComponent(appName, () => PhoneApp);
