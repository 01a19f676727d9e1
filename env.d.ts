declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo inlines these variables when it bundles the app. */
    [name: `EXPO_PUBLIC_${string}`]: string | undefined;
    CHROMIUM_PATH?: string;
    PREVIEW_URL?: string;
  }
}
