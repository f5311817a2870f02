import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.aimoney.wallet';
const ACCENT = '#0071E3';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera scans payment codes, and takes your ID photo and selfie.',
    NSFaceIDUsageDescription: 'Face ID approves each payment. Nothing moves without it.',
    NSPhotoLibraryUsageDescription: 'Choose a picture of a payment code or of your ID.',
  },
  es: {
    NSCameraUsageDescription:
      'La cámara escanea códigos de pago y toma la foto de tu documento y tu selfi.',
    NSFaceIDUsageDescription: 'Face ID aprueba cada pago. Nada se mueve sin tu aprobación.',
    NSPhotoLibraryUsageDescription: 'Elige una imagen de un código de pago o de tu documento.',
  },
  pt: {
    NSCameraUsageDescription:
      'A câmera lê códigos de pagamento e tira a foto do seu documento e sua selfie.',
    NSFaceIDUsageDescription: 'O Face ID aprova cada pagamento. Nada acontece sem ele.',
    NSPhotoLibraryUsageDescription:
      'Escolha uma imagem de um código de pagamento ou do seu documento.',
  },
};

const {
  NSCameraUsageDescription: cameraPermission,
  NSFaceIDUsageDescription: faceIDPermission,
  NSPhotoLibraryUsageDescription: photosPermission,
} = PERMISSION_TEXTS.en;

export default {
  name: 'Ai Money Assistant',
  slug: 'ai-money-assistant',
  scheme: 'aimoney',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
    // Added by Expo's template and libraries, and never used.
    blockedPermissions: [
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'ACCESS_WIFI_STATE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: ACCENT },
    ],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
  ],
  extra: { serverUrl: process.env.SERVER_URL, serverPort: process.env.PORT },
} satisfies ExpoConfig;
