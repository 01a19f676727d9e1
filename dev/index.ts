import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import type { AppServices } from '@/services/AppServices';
import { createPhoneServices } from '@/services/createPhoneServices';
import { App } from '../App';
import { bundledCatalog } from '../generated/catalog';
import { createBrowserApp } from './browser/createBrowserApp';
import { createDevServices } from './devServices';

function createPhoneApp() {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  const services: AppServices = { ...createPhoneServices(bundledCatalog), ...createDevServices(host) };
  return function PhoneApp() {
    return createElement(App, { services });
  };
}

registerRootComponent(Platform.OS === 'web' ? createBrowserApp(bundledCatalog) : createPhoneApp());
