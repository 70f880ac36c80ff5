import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withInfoPlist, withPodfile } from 'expo/config-plugins';

import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

/** The environment variables that docs/release.md describes. */
interface BuildSettings {
  API_URL?: string;
  APPLICATION_ID?: string;
  EAS_BUILD_PLATFORM?: string;
  EAS_BUILD_PROFILE?: string;
  EAS_PROJECT_ID?: string;
  GOOGLE_MAPS_ANDROID_API_KEY?: string;
  GOOGLE_MAPS_IOS_API_KEY?: string;
  GOOGLE_SERVICE_INFO_PLIST?: string;
  GOOGLE_SERVICES_JSON?: string;
}

const BRAND_COLOR = '#0369a1';
const DARK_BACKGROUND_COLOR = '#0f172a';

const PERMISSION_TEXTS = {
  en: {
    whenInUse:
      'Jornada records your hours, mileage and route, and shares them with your company, only during your workday.',
    always:
      'Choose Always so your mileage and route are recorded with the screen off or the app closed. It stops when you end your workday.',
    camera: 'Jornada uses the camera when you add a photo to a delivery.',
  },
  es: {
    whenInUse:
      'Jornada registra tus horas, distancia y recorrido, y los comparte con tu empresa, solo durante tu jornada.',
    always:
      'Elige Siempre para registrar tu distancia y recorrido con la pantalla apagada o la app cerrada. Se detiene cuando terminas tu jornada.',
    camera: 'Jornada usa la cámara cuando agregas una foto a una entrega.',
  },
};

/** Google Play requires this declaration from an app that monitors employees. */
const withMonitoringDeclaration: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'isMonitoringTool', 'enterprise_management');
    return manifestConfig;
  });

/** App Review rejects a background mode that the app does not use, and expo-task-manager's plugin adds `fetch`. */
const withLocationBackgroundModeOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.UIBackgroundModes = ['location'];
    return plistConfig;
  });

/**
 * With static frameworks, `pod install` fails unless Firebase avoids Swift Package Manager. Its pods are linked into
 * every build, so this cannot be left to its plugin's `disableSPM` option.
 */
const withFirebaseFromCocoaPods: ConfigPlugin = (config) =>
  withPodfile(config, (podfileConfig) => {
    const flag = '$RNFirebaseDisableSPM = true\n';
    podfileConfig.modResults.contents = flag + podfileConfig.modResults.contents.replace(flag, '');
    return podfileConfig;
  });

/** A development build needs no API_URL: dev/index.ts takes the server's address from the bundler's. */
function readApiUrl({ API_URL, EAS_BUILD_PROFILE = 'development' }: BuildSettings): string | undefined {
  if (!API_URL && EAS_BUILD_PROFILE === 'development') return undefined;
  if (!API_URL?.startsWith('https://')) throw new Error(`API_URL must be an https:// URL, got "${API_URL ?? ''}"`);
  return API_URL;
}

/** The Maps SDK crashes the app when the manifest has no key. With an invalid key it only draws no tiles. */
function readAndroidMapKey(settings: BuildSettings): string {
  const { GOOGLE_MAPS_ANDROID_API_KEY, EAS_BUILD_PLATFORM, EAS_BUILD_PROFILE = 'development' } = settings;
  if (GOOGLE_MAPS_ANDROID_API_KEY) return GOOGLE_MAPS_ANDROID_API_KEY;
  if (EAS_BUILD_PLATFORM === 'android' && EAS_BUILD_PROFILE !== 'development') {
    throw new Error(`GOOGLE_MAPS_ANDROID_API_KEY must be set for an Android ${EAS_BUILD_PROFILE} build`);
  }
  return 'unset';
}

function createPermissionPlugins(notificationIcon: string): Plugins {
  return [
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.whenInUse,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.en.always,
        locationAlwaysPermission: PERMISSION_TEXTS.en.always,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: notificationIcon,
      },
    ],
    ['expo-notifications', { icon: notificationIcon, color: BRAND_COLOR, enableRemoteNotifications: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.camera,
        // The library links the Photos framework, so App Store Connect requires this text although it is never shown.
        photosPermission: PERMISSION_TEXTS.en.camera,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ];
}

/** The Firebase plugins fail without the project's configuration files. */
function createCrashlyticsPlugins(settings: BuildSettings): Plugins {
  if (!settings.GOOGLE_SERVICES_JSON && !settings.GOOGLE_SERVICE_INFO_PLIST) return [];
  return ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];
}

/** `rootDirectory` is the path from the Expo project's root to this file's directory. */
export function createAppConfig(rootDirectory: string, settings: BuildSettings): ExpoConfig {
  const resolveImage = (fileName: string): string => path.join(rootDirectory, 'assets/images', fileName);
  const applicationId = settings.APPLICATION_ID ?? 'app.jornada';

  const config: ExpoConfig = {
    name: 'Jornada',
    slug: 'jornada',
    version,
    // Google accepts only a reverse-domain scheme in the redirect URI of a native sign-in.
    scheme: ['jornada', applicationId],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolveImage('icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      googleServicesFile: settings.GOOGLE_SERVICE_INFO_PLIST,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: applicationId,
      googleServicesFile: settings.GOOGLE_SERVICES_JSON,
      // A backup would copy queued points, and a shift that belongs to this phone, to another one.
      allowBackup: false,
      blockedPermissions: ['SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: resolveImage('adaptive-icon.png'),
        monochromeImage: resolveImage('adaptive-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
    },
    locales: {
      es: {
        ios: {
          NSLocationWhenInUseUsageDescription: PERMISSION_TEXTS.es.whenInUse,
          NSLocationAlwaysAndWhenInUseUsageDescription: PERMISSION_TEXTS.es.always,
          NSCameraUsageDescription: PERMISSION_TEXTS.es.camera,
        },
      },
    },
    plugins: [
      ...createPermissionPlugins(resolveImage('notification-icon.png')),
      ...createCrashlyticsPlugins(settings),
      ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
      // Both languages run left to right, so a phone set to Arabic or Hebrew must not mirror the layout.
      ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
      [
        'expo-splash-screen',
        {
          image: resolveImage('splash-icon.png'),
          imageWidth: 200,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BACKGROUND_COLOR },
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: readAndroidMapKey(settings),
          iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_API_KEY,
        },
      ],
    ],
    extra: {
      apiUrl: readApiUrl(settings),
      hasIosGoogleMapsKey: Boolean(settings.GOOGLE_MAPS_IOS_API_KEY),
      eas: { projectId: settings.EAS_PROJECT_ID },
    },
  };
  return withFirebaseFromCocoaPods(withLocationBackgroundModeOnly(withMonitoringDeclaration(config)));
}

export default function getAppConfig(): ExpoConfig {
  return createAppConfig('.', process.env as BuildSettings);
}
