import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { createNotificationsPush } from './src/services/adapters/notificationsPush';
import { createPhoneServices, type PhoneSettings } from './src/services/phoneServices';

// app.config.ts fills `extra` from the build's environment.
const services = {
  ...createPhoneServices(Constants.expoConfig?.extra as PhoneSettings),
  push: createNotificationsPush(),
};

registerRootComponent(() => createElement(App, { services }));
