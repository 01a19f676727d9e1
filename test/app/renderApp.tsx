import { act, render, screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';
import { AppState, Dimensions, type AppStateStatus } from 'react-native';
import type { AppServices } from '@/services/AppServices';
import { App } from '../../App';
import { serializeDocuments, type StoredState } from '../storedState';
import { TestDevice } from './TestDevice';
import { advanceTime } from './userActions';

type RenderOptions = StoredState & {
  device?: TestDevice;
  services?: Partial<AppServices>;
  systemLanguage?: string;
};

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Starts the whole app on a 390×844 phone. */
export async function renderApp(options: RenderOptions = {}): Promise<TestDevice> {
  const { device = new TestDevice(), services, systemLanguage = 'en-GB' } = options;
  for (const [key, value] of serializeDocuments(options)) device.keyValueStore.values.set(key, value);
  jest.mocked(useLocales).mockReturnValue([{ languageTag: systemLanguage } as Locale]);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await resizeWindow(390, 844);

  render(<App services={{ ...device.createServices(), ...services }} />);
  await advanceTime(0);
  return device;
}

/** Kills the app and starts it again with what `device` has stored. */
export async function restartApp(device: TestDevice): Promise<void> {
  screen.unmount();
  await renderApp({ device });
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

export async function resizeWindow(width: number, height: number): Promise<void> {
  const size = { width, height, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: size, screen: size }));
}
