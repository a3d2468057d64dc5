import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceStore } from '@/storage/device-store';

const store = createDeviceStore();
// Every build embeds app.json, which sets `version`.
const appVersion = Constants.expoConfig!.version!;

registerRootComponent(() => createElement(App, { store, appVersion }));
