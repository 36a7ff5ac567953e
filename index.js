import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/app/App';
import { registerReminderEventHandler } from './src/platform/reminders';
import { services } from './src/platform/services';

function PhoneApp() {
  return createElement(App, { services });
}

registerReminderEventHandler();
AppRegistry.registerComponent(appName, () => PhoneApp);
