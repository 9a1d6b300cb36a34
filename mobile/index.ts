import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('Set EXPO_PUBLIC_API_URL in mobile/.env, or start the app with `npm run dev`');
}
const services = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
