const { version } = require('./package.json');

const packUrl = process.env.EXPO_PUBLIC_PACK_URL;
if (packUrl && !packUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_PACK_URL must start with https://, received ${packUrl}`);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Pirol',
  slug: 'pirol',
  description: 'Bird Call Trainer',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.pirol.trainer', supportsTablet: true },
  android: {
    package: 'app.pirol.trainer',
    allowBackup: false,
    // The confirmation before leaving a quiz needs the classic back event.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#1f5a43',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-localization', { supportedLocales: ['de', 'en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#130c05' },
      },
    ],
  ],
};
