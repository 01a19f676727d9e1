import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { CreatePlayer } from '@/audio/AudioPlayer';
import type { Billing } from '@/billing/Billing';
import type { BundledCatalog } from '@/catalog/types';
import type { PackStore } from '@/pack/packStore';
import type { RandomSource } from '@/quiz/random';
import type { ReadonlyStore } from '@/state/Store';
import type { KeyValueStore } from '@/storage/StoredDocument';

export type ArticleViewProps = {
  url: string;
  /** The accessible name of the view. */
  label: string;
  onLoad: () => void;
  onNetworkError: () => void;
  onHttpError: (statusCode: number) => void;
  onExternalLink: (url: string) => void;
};

export type ScreenReader = {
  isEnabled: ReadonlyStore<boolean>;
  announce: (message: string) => void;
  moveFocus: (view: View) => void;
};

/** What differs between the phone, the browser preview and tests. Each entry point hands in its own. */
export type AppServices = {
  bundledCatalog: BundledCatalog;
  keyValueStore: KeyValueStore;
  /** `null` in a build without a store adapter. */
  billing: Billing | null;
  /** URL of the directory that holds manifest.json; `null` in a build without one. */
  packUrl: string | null;
  packStore: PackStore;
  createPlayer: CreatePlayer;
  ArticleView: ComponentType<ArticleViewProps>;
  screenReader: ScreenReader;
  getNow: () => Date;
  random: RandomSource;
};
