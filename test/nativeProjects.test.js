import plist from '@expo/plist';
import {IOSConfig, XML} from 'expo/config-plugins';
import fs from 'node:fs';

const CONTAINER_ID = 'iCloud.app.tabstop';

const readText = path => fs.readFileSync(path, 'utf8');
const readPlist = name => plist.parse(readText(`ios/Tabstop/${name}`));
const readXml = path => XML.readXMLAsync({path});
const fontNames = fs
  .readdirSync('src/assets/fonts')
  .filter(name => name.endsWith('.ttf'));

describe('iOS', () => {
  const info = readPlist('Info.plist');

  test('Files shows the Documents directory', () => {
    expect(info).toMatchObject({
      UIFileSharingEnabled: true,
      LSSupportsOpeningDocumentsInPlace: true,
    });
  });

  test('iCloud Drive shows the container', () => {
    expect(info.NSUbiquitousContainers[CONTAINER_ID]).toEqual({
      NSUbiquitousContainerIsDocumentScopePublic: true,
      NSUbiquitousContainerName: 'Tabstop',
      NSUbiquitousContainerSupportedFolderLevels: 'Any',
    });
  });

  test('the entitlements grant the container', () => {
    expect(readPlist('Tabstop.entitlements')).toEqual({
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-identifiers': [CONTAINER_ID],
      'com.apple.developer.ubiquity-container-identifiers': [CONTAINER_ID],
    });
  });

  test('the only scene uses a delegate class that Expo exports', () => {
    const manifest = info.UIApplicationSceneManifest;
    const [scene] =
      manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
    expect(
      readText('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${scene.UISceneDelegateClassName})`);
  });

  test('the app delegate gives the scene delegate its factory', () => {
    expect(readText('ios/Tabstop/AppDelegate.swift')).toContain(
      'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  test.each([
    'ios/Podfile',
    'ios/Tabstop.xcodeproj/project.pbxproj',
    'modules/hardware-keys/ios/TabstopHardwareKeys.podspec',
    'modules/icloud/ios/TabstopICloud.podspec',
  ])('%s has the deployment target of Expo', path => {
    const podspec = readText(
      'node_modules/expo-modules-core/ExpoModulesCore.podspec',
    );
    const [, version] = podspec.match(/:ios => '([\d.]+)'/);

    expect(readText(path)).toContain(version);
  });

  test('iPad meets the requirements of Split View', () => {
    expect(info.UIRequiresFullScreen).toBe(false);
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('http is allowed only for loopback', () => {
    const exception = {NSExceptionAllowsInsecureHTTPLoads: true};

    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: {localhost: exception, '127.0.0.1': exception},
    });
  });

  test('the privacy manifest declares no tracking or collection', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('every font is registered', () => {
    expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...fontNames]);
  });

  test('every font is a resource of the Xcode project', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
    const {files} = project.pbxResourcesBuildPhaseObj(
      project.getFirstTarget().uuid,
    );

    expect(files.map(file => file.comment)).toEqual(
      expect.arrayContaining(fontNames.map(name => `${name} in Resources`)),
    );
  });
});

describe('Android', () => {
  const readManifest = async directory =>
    (await readXml(`${directory}/src/main/AndroidManifest.xml`)).manifest;

  async function listPermissions(isRemoved) {
    const manifest = await readManifest('android/app');
    return manifest['uses-permission']
      .filter(({$}) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({$}) => $['android:name'].replace('android.permission.', ''));
  }

  test('the app requests only network permissions', async () => {
    expect(await listPermissions(false)).toEqual([
      'INTERNET',
      'ACCESS_NETWORK_STATE',
    ]);
  });

  test('the storage permissions of libraries are removed', async () => {
    expect(await listPermissions(true)).toEqual(
      expect.arrayContaining([
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('Auto Backup is off', async () => {
    const {application} = await readManifest('android/app');

    expect(application[0].$['android:allowBackup']).toBe('false');
  });

  test('http is allowed only for loopback', async () => {
    const {'network-security-config': config} = await readXml(
      'android/app/src/main/res/xml/network_security_config.xml',
    );

    expect(config['base-config'][0].$.cleartextTrafficPermitted).toBe('false');
    expect(config['domain-config'][0].domain.map(domain => domain._)).toEqual([
      'localhost',
      '127.0.0.1',
    ]);
  });

  test('only the system can bind to the documents provider', async () => {
    const {application} = await readManifest('modules/document-trees/android');

    expect(application[0].provider[0]).toMatchObject({
      $: {
        'android:exported': 'true',
        'android:grantUriPermissions': 'true',
        'android:permission': 'android.permission.MANAGE_DOCUMENTS',
      },
      'intent-filter': [
        {
          action: [
            {$: {'android:name': 'android.content.action.DOCUMENTS_PROVIDER'}},
          ],
        },
      ],
    });
  });
});
