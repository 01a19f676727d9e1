import AsyncStorage from '@react-native-async-storage/async-storage';
import { createVideoPlayer } from 'expo-video';
import type { BundledCatalog } from '@/catalog/types';
import { createExpoPackStore } from '@/pack/expoPackStore';
import type { AppServices } from './AppServices';
import { createSystemScreenReader } from './systemScreenReader';
import { WebArticleView } from './WebArticleView';

export function createPhoneServices(
  bundledCatalog: BundledCatalog,
): Omit<AppServices, 'billing' | 'packUrl'> {
  return {
    bundledCatalog,
    keyValueStore: AsyncStorage,
    packStore: createExpoPackStore(),
    createPlayer: createVideoPlayer,
    ArticleView: WebArticleView,
    screenReader: createSystemScreenReader(),
    getNow: () => new Date(),
    random: Math.random,
  };
}
