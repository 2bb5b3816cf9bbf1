import { XML } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { copyProject } from './projectCopy.js';

const ANDROID_MAIN = 'android/app/src/main';
const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

let project, manifest, application, iosFolder, infoPlist;

const readXml = (file) => XML.parseXMLAsync(project.read(`${ANDROID_MAIN}/${file}`));
const readResource = (reference) => readXml(`res/${reference.slice(1)}.xml`);
const namesOf = (elements = []) => elements.map((element) => element.$['android:name']).sort();
const isRemoved = (element) => element.$['tools:node'] === 'remove';

function runExpo(...words) {
  const { status, stdout, stderr } = project.expo(words);
  if (status !== 0) throw new Error(stderr);
  return stdout;
}

function installedLibraryManifests() {
  const foldersIn = (folder) => readdirSync(folder).map((name) => path.join(folder, name));
  return foldersIn('node_modules')
    .flatMap((folder) => (path.basename(folder).startsWith('@') ? foldersIn(folder) : folder))
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => XML.parseXMLAsync(readFileSync(file, 'utf8')));
}

beforeAll(async () => {
  project = copyProject();
  runExpo('prebuild', '--no-install');
  // A second run over the same folders must add nothing twice.
  runExpo('prebuild', '--no-install', '--no-clean');
  ({ manifest } = await readXml('AndroidManifest.xml'));
  [application] = manifest.application;
  const xcodeProject = readdirSync(project.pathTo('ios')).find((name) => name.endsWith('.xcodeproj'));
  iosFolder = `ios/${path.parse(xcodeProject).name}`;
  ({ infoPlist } = JSON.parse(runExpo('config', '--type', 'introspect', '--json')).ios);
}, 180_000);
afterAll(() => project.remove());

test('both platforms carry the version in package.json', () => {
  const { version } = JSON.parse(project.read('package.json'));
  expect(infoPlist.CFBundleShortVersionString).toBe(version);
  expect(project.read('android/app/build.gradle')).toContain(`versionName "${version}"`);
});

test('both platforms declare Spanish and English', async () => {
  const localeConfig = await readResource(application.$['android:localeConfig']);
  expect(namesOf(localeConfig['locale-config'].locale)).toEqual(['en', 'es']);
  expect(infoPlist.CFBundleLocalizations).toEqual(['es', 'en']);
});

describe('Android', () => {
  test('asks only for the permissions that the app uses', () => {
    expect(namesOf(manifest['uses-permission'].filter((permission) => !isRemoved(permission)))).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test('removes every other permission that an installed library would merge in', async () => {
    const libraries = await Promise.all(installedLibraryManifests());
    const mergedIn = libraries.flatMap((library) => namesOf(library.manifest['uses-permission']));
    const usedOrRemoved = namesOf(manifest['uses-permission']);
    expect(mergedIn).toContain('android.permission.CAMERA');
    expect(mergedIn.filter((name) => !usedOrRemoved.includes(name))).toEqual([]);
  });

  test.each(['cloud-backup', 'device-transfer'])('keeps all stored data out of %s', async (route) => {
    expect(application.$['android:allowBackup']).toBe('false');
    const rules = await readResource(application.$['android:dataExtractionRules']);
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules['data-extraction-rules'][route]).toEqual([
      { exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) },
    ]);
  });

  test("removes ML Kit's metrics uploader", () => {
    expect(namesOf(application.service.filter(isRemoved))).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
    expect(namesOf(application.receiver.filter(isRemoved))).toEqual([
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
    ]);
  });
});

describe('iOS', () => {
  function permissionTexts(language) {
    const strings = project.read(`${iosFolder}/Supporting/${language}.lproj/InfoPlist.strings`);
    return Object.fromEntries(strings.split('\n').map((line) => /^(\w+) = "([^"]+)";$/.exec(line).slice(1)));
  }

  test('declares only the permissions that its code links, and none for the background', () => {
    const { NSLocalNetworkUsageDescription, ...released } = infoPlist;
    // The development client strips this key from releases, but only while it has the client's own wording.
    expect(NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
    const permissions = Object.keys(released).filter((key) => key.endsWith('UsageDescription'));
    expect(permissions.sort()).toEqual(IOS_PERMISSIONS);
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test.each(IOS_PERMISSIONS)('explains %s in English and in Spanish', (key) => {
    expect(infoPlist[key]).toMatch(/^Rodavía /);
    expect(permissionTexts('en')[key]).toBe(infoPlist[key]);
    expect(permissionTexts('es')[key]).toMatch(/^Rodavía /);
    expect(permissionTexts('es')[key]).not.toBe(infoPlist[key]);
  });

  test("excludes the database's folder from backups, once, before JavaScript starts", () => {
    const [, atLaunch] = project
      .read(`${iosFolder}/AppDelegate.swift`)
      .split('didFinishLaunchingWithOptions');
    expect(atLaunch).toMatch(
      /\.documentDirectory.*"SQLite".*isExcludedFromBackup = true.*setResourceValues/s,
    );
    expect(atLaunch.match(/isExcludedFromBackup/g)).toHaveLength(1);
  });

  test('starts React Native from a scene, whose delegate Expo supplies', () => {
    const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    const [{ UISceneDelegateClassName }] = scenes.UIWindowSceneSessionRoleApplication;
    expect(project.read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
      `@objc(${UISceneDelegateClassName})`,
    );
    const appDelegate = project.read(`${iosFolder}/AppDelegate.swift`);
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test("refuses connections to the hosts of ML Kit's metrics, and keeps the rest of transport security", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSPinnedDomains: {
        'googleapis.com': {
          NSIncludesSubdomains: true,
          NSPinnedLeafIdentities: [{ 'SPKI-SHA256-BASE64': `${'A'.repeat(43)}=` }],
        },
      },
    });
    expect(project.read(`${iosFolder}/Info.plist`)).toContain('<key>NSPinnedDomains</key>');
  });

  test('that folder is still where expo-sqlite keeps its databases', () => {
    const sqliteModule = project.read('node_modules/expo-sqlite/ios/SQLiteModule.swift');
    expect(sqliteModule).toContain('documentDirectory?.appendingPathComponent("SQLite")');
  });
});
