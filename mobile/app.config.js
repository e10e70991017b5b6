const { withEntitlementsPlist } = require('expo/config-plugins');

const { withPrivacyLink } = require('./plugins/withPrivacyLink');
const { version } = require('./package.json');

const CHARCOAL = '#1C1C1E';

// Expo's bundler marks a release with NODE_ENV, and Xcode with CONFIGURATION. Gradle says nothing
// here, so services/apiAddress.js checks again when the app starts.
const isRelease = (env) => env.NODE_ENV === 'production' || env.CONFIGURATION === 'Release';

const readApiUrl = (env) => {
  const address = env.API_URL?.trim();
  if (!address) return undefined;
  if (!/^https?:\/\//i.test(address) || !URL.canParse(address)) {
    throw new Error(`API_URL must look like https://gym.example.com, but it is "${address}".`);
  }
  if (isRelease(env) && !/^https:/i.test(address)) {
    throw new Error(`A release build needs an https:// API_URL, but it is "${address}".`);
  }
  return address;
};

// expo-notifications always claims the push entitlement. Reminders are scheduled on the phone and
// need none.
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = () => {
  const appId = process.env.APP_ID || 'com.example.benchmarktracker';
  const buildNumber = process.env.BUILD_NUMBER || '1';
  const ownName = process.env.APP_NAME?.trim();
  // The default is too long to fit under an icon.
  const shortName = ownName || 'Benchmark';

  return {
    name: ownName || 'Fitness Benchmark Tracker',
    slug: 'fitness-benchmark-tracker',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { apiUrl: readApiUrl(process.env) },
    // Memoises components at build time, so that a tap redraws only what it changed.
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      infoPlist: { CFBundleDisplayName: shortName },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      // The cache holds a member's scores and health figures.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: CHARCOAL,
      },
      permissions: ['android.permission.health.READ_STEPS', 'android.permission.health.READ_SLEEP'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    web: { output: 'single', favicon: './assets/favicon.png', shortName },
    plugins: [
      // Plugins edit a file in reverse order, so the first in the list has the last word.
      withoutPushEntitlement,
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0A84FF' }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#F2F2F7',
          dark: { image: './assets/splash-icon.png', backgroundColor: CHARCOAL },
        },
      ],
      [
        '@kingstinct/react-native-healthkit',
        {
          NSHealthShareUsageDescription:
            'Your steps and sleep are added to your daily habits and saved on your gym’s server.',
          // Never shown, and grants nothing: the App Store rejects a HealthKit upload without it.
          NSHealthUpdateUsageDescription: 'This app only reads from Health and never writes to it.',
          background: false,
        },
      ],
      'react-native-health-connect',
      withPrivacyLink,
      // Left to itself, this one asks for the microphone and to play in the background.
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-build-properties',
        {
          // Health Connect needs Android 8.
          android: { minSdkVersion: 26 },
          // An app built with Xcode 27 is stopped at launch unless it uses scenes.
          ios: { enableSceneSupport: true },
        },
      ],
    ],
  };
};
