import type { ExpoConfig } from 'expo/config';
import type { Endpoint } from './src/services/routing/types';
import type { BuildSettings } from './src/services/wiring';

const INDIGO = '#4F46E5';
const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

const setting = (name: string): string => process.env[name]?.trim() ?? '';

const endpoint = (prefix: 'ROUTE' | 'SEARCH'): Endpoint => {
  const [urlName, headerName] = [`${prefix}_URL`, `${prefix}_HEADER`];
  const url = URL.canParse(setting(urlName)) ? new URL(setting(urlName)) : null;
  if (!url || !['http:', 'https:'].includes(url.protocol))
    throw new Error(`${urlName} must be a full URL that starts with https://.`);
  if (url.protocol === 'http:' && !LOOPBACK.includes(url.hostname)) {
    throw new Error(`${urlName} must use https. Plain HTTP would expose every trip, and is allowed only on loopback.`);
  }
  if (url.username || url.password)
    throw new Error(`${urlName} cannot hold a user or password. Put them in ${headerName}.`);
  url.hash = '';
  if (!setting(headerName)) return { url: url.href, headers: {} };
  const [, name, value] = /^([\w-]+)\s*:\s*(.+)$/.exec(setting(headerName)) ?? [];
  if (!name || !value) throw new Error(`${headerName} must be one line in the form "Name: value".`);
  return { url: url.href, headers: { [name]: value } };
};

const buildSettings = (): BuildSettings => {
  const missing = ['ROUTE_URL', 'SEARCH_URL'].filter((name) => !setting(name));
  if (missing.length > 0)
    throw new Error(`Set ${missing.join(' and ')}: there is no default server. See docs/routing.md.`);
  return {
    routing: {
      route: endpoint('ROUTE'),
      search: endpoint('SEARCH'),
      drivingCosting: setting('DRIVING_COSTING') || 'auto',
    },
    mapKeys: { ios: setting('GOOGLE_MAPS_IOS_KEY') !== '', android: setting('GOOGLE_MAPS_ANDROID_KEY') !== '' },
  };
};

const appConfig = (): ExpoConfig => {
  const appId = setting('APP_ID') || 'app.leavetimeplanner';
  return {
    name: 'Leave Time Planner',
    slug: 'leave-time-planner',
    version: '1.0.1',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    updates: { enabled: false },
    extra: { ...buildSettings() },
    ios: {
      bundleIdentifier: appId,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    },
    android: {
      package: appId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: INDIGO,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    plugins: [
      [
        'expo-notifications',
        {
          icon: './assets/notification.png',
          color: INDIGO,
          sounds: ['./assets/alarm_sunrise.wav', './assets/alarm_bells.wav', './assets/alarm_pulse.wav'],
          enableRemoteNotifications: false,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission:
            'Your events become trips and tasks. Only their location text leaves the phone, to find the address.',
          remindersPermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'While the app is open, your position is the start of a trip that you are about to make.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
          locationFullAccuracyPermission: false,
        },
      ],
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: INDIGO }],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: setting('GOOGLE_MAPS_IOS_KEY') || undefined,
          androidGoogleMapsApiKey: setting('GOOGLE_MAPS_ANDROID_KEY') || undefined,
        },
      ],
    ],
  };
};

export default appConfig;
