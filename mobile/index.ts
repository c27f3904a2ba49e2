import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import App from './App';
import { createPhoneDevice } from './src/device/phoneDevice';

// A build setting, which the bundler writes into the bundle.
declare const process: { env: { EXPO_PUBLIC_API_URL: string } };

const device = createPhoneDevice(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { device }));
