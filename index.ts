import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import type { AppServices } from '@/services/AppServices';
import { createPhoneServices } from '@/services/createPhoneServices';
import { App } from './App';
import { bundledCatalog } from './generated/catalog';

const services: AppServices = {
  ...createPhoneServices(bundledCatalog),
  billing: null,
  // app.config.js rejects a value that is not HTTPS.
  packUrl: process.env.EXPO_PUBLIC_PACK_URL ?? null,
};

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
