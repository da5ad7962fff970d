import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.kargha.app';
const DARK_BACKGROUND = '#1A130F';
const LIGHT_BACKGROUND = '#FAF6F0';

const CAMERA_PERMISSION =
  'Kargha uses the camera to show rugs on your floor, read your room’s colours and take photos for your reviews.';
const PHOTO_READ_PERMISSION =
  'Kargha reads the colours of a room photo you choose. The photo stays on your phone.';
const PHOTO_SAVE_PERMISSION = 'Kargha saves pictures of rugs in your room to your photos.';

/** Host of the shared product pages. Without it, only kargha:// links open the app. */
const appLinkHost = process.env.APP_LINK_HOST;

const config: ExpoConfig = {
  name: 'Kargha',
  slug: 'kargha',
  scheme: 'kargha',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A restored backup would bring back the cart after a reinstall.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Library manifests declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.NFC',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.oculus.permission.EYE_TRACKING',
    ],
    intentFilters: appLinkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: appLinkHost, pathPrefix: '/products/' }],
          },
        ]
      : [],
  },
  plugins: [
    [
      '@reactvision/react-viro',
      {
        provider: 'none',
        android: { xRMode: ['AR'] },
        ios: {
          cameraUsagePermission: CAMERA_PERMISSION,
          photosPermission: PHOTO_READ_PERMISSION,
          savePhotosPermission: PHOTO_SAVE_PERMISSION,
        },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTO_READ_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTO_READ_PERMISSION,
        savePhotosPermission: PHOTO_SAVE_PERMISSION,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#A8461F' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-video',
    'expo-web-browser',
  ],
  extra: { eas: { projectId: process.env.EXPO_PROJECT_ID } },
};

export default config;
