import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.contactreminder';
const GREEN = '#2B6A5B';

export default {
  name: 'Contact Reminder',
  slug: 'contact-reminder',
  scheme: 'contactreminder',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GREEN,
    },
    blockedPermissions: ['WRITE_CONTACTS', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-localization',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-contacts', { contactsPermission: 'To import the people you choose. The app sends them nowhere.' }],
    ['expo-notifications', { icon: './assets/mark.png', color: GREEN }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: GREEN }],
  ],
} satisfies ExpoConfig;
