import { execFileSync } from 'node:child_process';

const RELEASE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  API_URL: 'https://api.jornada.test',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-map-key',
};

/** The `introspect` type runs the config plugins, which generate the Android manifest and Info.plist. */
function evaluateConfig(type, environment, projectRoot = '.') {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', projectRoot, '--type', type, '--json'],
    {
      cwd: __dirname,
      env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...environment },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return JSON.parse(output);
}

function getPluginNames({ plugins }) {
  return plugins.map((plugin) => [plugin].flat()[0]);
}

let config;

beforeAll(() => {
  config = evaluateConfig('introspect', RELEASE_ENVIRONMENT);
});

describe('Android manifest', () => {
  const getManifest = () => config._internal.modResults.android.manifest.manifest;

  function getPermissions() {
    return getManifest()
      ['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').pop());
  }

  function getMetaData(name) {
    return getManifest().application[0]['meta-data'].find(({ $ }) => $['android:name'] === name).$['android:value'];
  }

  it.each(['ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION'])(
    'requests %s',
    (permission) => {
      expect(getPermissions()).toContain(permission);
    },
  );

  it.each(['RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'ACTIVITY_RECOGNITION'])('does not request %s', (permission) => {
    expect(getPermissions()).not.toContain(permission);
  });

  it('declares employee monitoring', () => {
    expect(getMetaData('isMonitoringTool')).toBe('enterprise_management');
  });

  it('has the map key', () => {
    expect(getMetaData('com.google.android.geo.API_KEY')).toBe('android-map-key');
  });

  it('does not mirror the layout for a right-to-left phone language', () => {
    expect(getManifest().application[0].$['android:supportsRtl']).toBe('false');
  });

  it('disables backup', () => {
    expect(getManifest().application[0].$['android:allowBackup']).toBe('false');
  });

  it('opens jornada:// links', () => {
    const filters = getManifest().application[0].activity[0]['intent-filter'];

    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']))).toContain('jornada');
  });
});

describe('Info.plist', () => {
  const getInfoPlist = () => config._internal.modResults.ios.infoPlist;

  it('has location as its only background mode', () => {
    expect(getInfoPlist().UIBackgroundModes).toEqual(['location']);
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription'])(
    'limits location to the workday in %s',
    (key) => {
      expect(getInfoPlist()[key]).toContain('workday');
    },
  );

  it.each(['NSMotionUsageDescription', 'NSMicrophoneUsageDescription', 'NSFaceIDUsageDescription'])(
    'has no %s',
    (key) => {
      expect(getInfoPlist()).not.toHaveProperty(key);
    },
  );

  it('refuses arbitrary HTTP loads', () => {
    expect(getInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('has the map key', () => {
    expect(getInfoPlist().GMSApiKey).toBe('ios-map-key');
  });

  it('opens jornada:// links', () => {
    expect(getInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('jornada');
  });
});

describe('build settings', () => {
  it('passes API_URL to the app', () => {
    expect(config.extra.apiUrl).toBe('https://api.jornada.test');
  });

  it.each(['', 'http://api.jornada.test'])('refuses a release with API_URL %j', (apiUrl) => {
    expect(() => evaluateConfig('public', { ...RELEASE_ENVIRONMENT, API_URL: apiUrl })).toThrow(
      'API_URL must be an https:// URL',
    );
  });

  it('refuses an Android release without a map key', () => {
    const environment = { ...RELEASE_ENVIRONMENT, EAS_BUILD_PLATFORM: 'android', GOOGLE_MAPS_ANDROID_API_KEY: '' };

    expect(() => evaluateConfig('public', environment)).toThrow('GOOGLE_MAPS_ANDROID_API_KEY must be set');
  });

  it('gives a development build without a map key a placeholder', () => {
    const { plugins } = evaluateConfig('public', {});

    expect(plugins).toContainEqual(['react-native-maps', { androidGoogleMapsApiKey: 'unset' }]);
  });

  it('omits Crashlytics without Firebase files', () => {
    expect(getPluginNames(config)).not.toContain('@react-native-firebase/crashlytics');
  });

  it("links static frameworks, which Firebase's pods need", () => {
    expect(config._internal.modResults.ios.podfileProperties['ios.useFrameworks']).toBe('static');
  });

  it('adds Crashlytics with a Firebase file', () => {
    const firebaseConfig = evaluateConfig('public', { GOOGLE_SERVICES_JSON: 'google-services.json' });

    expect(getPluginNames(firebaseConfig)).toContain('@react-native-firebase/crashlytics');
  });

  it('gives the development project the identity and plugins of the app', () => {
    const devConfig = evaluateConfig('public', {}, 'dev');

    expect(devConfig).toMatchObject({ slug: config.slug, scheme: config.scheme });
    expect(getPluginNames(devConfig)).toEqual(getPluginNames(config));
  });
});
