const BRAND_COLOR = '#6B2737'

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Brushbook',
  slug: 'brushbook',
  scheme: 'brushbook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.brushbook',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action requires it.
      NSPhotoLibraryAddUsageDescription:
        'Brushbook saves the images that you choose to your photos.',
    },
  },
  android: {
    package: 'app.brushbook',
    // The offline cache holds clients' private notes and skin data.
    allowBackup: false,
    // Expo's project template requests it, and the app does not draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    // The app's text is English, so its layout must not be mirrored.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Brushbook uses the camera for check-in, check-out, portfolio and receipt photos.',
        photosPermission:
          'Brushbook adds the photos you choose to a client, your portfolio or your logo.',
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.BRUSHBOOK_API_URL },
}
