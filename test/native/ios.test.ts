import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { darkTheme, lightTheme } from '@drawerful/app/src/constants/theme';
import { PHONE_APP_ID } from '@drawerful/server/src/http/appLinks';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import {
  getBuildPhase,
  getBuildSettings,
  getSwiftString,
  getTarget,
  IOS_DIRECTORY,
  listBuildPhaseFiles,
  listSwiftFiles,
  listSyntaxErrorLines,
  project,
  readPlist,
  readTextFile,
} from './iosProject';

const APP = 'Drawerful';
const EXTENSION = 'ShareExtension';
const CONFIGURATIONS = ['Debug', 'Release'];

describe.each([
  [APP, PHONE_APP_ID],
  [EXTENSION, `${PHONE_APP_ID}.share`],
])('the %s target', (targetName, bundleIdentifier) => {
  test('compiles its own and the shared Swift files', () => {
    const compiledFiles = listBuildPhaseFiles(targetName, 'PBXSourcesBuildPhase');
    expect(compiledFiles.sort()).toEqual(listSwiftFiles(targetName, 'Shared').sort());
  });

  test.each([`${targetName}/PrivacyInfo.xcprivacy`, 'Shared/Theme.xcassets'])(
    'bundles %s',
    (filePath) => {
      expect(listBuildPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toContain(filePath);
    },
  );

  test.each(CONFIGURATIONS)('has its bundle identifier in %s', (configuration) => {
    const settings = getBuildSettings(targetName, configuration);
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleIdentifier);
  });

  test.each(CONFIGURATIONS)('is entitled to the App Group in %s', (configuration) => {
    const { CODE_SIGN_ENTITLEMENTS } = getBuildSettings(targetName, configuration);
    expect(readPlist(CODE_SIGN_ENTITLEMENTS)['com.apple.security.application-groups']).toEqual([
      getSwiftString('Shared/AppGroup.swift', 'identifier'),
    ]);
  });

  test.each(['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION'])('inherits %s', (settingName) => {
    expect(getBuildSettings(targetName, 'Release')).not.toHaveProperty(settingName);
  });

  test('has no exception to HTTPS in Release', () => {
    const info = readPlist(getBuildSettings(targetName, 'Release').INFOPLIST_FILE);
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

describe('the project', () => {
  test('bases both configurations on Project.xcconfig', () => {
    const { buildConfigurations } = project.props.buildConfigurationList.props;
    const paths = buildConfigurations.map(
      ({ props }) => props.baseConfigurationReference.props.path,
    );
    expect(paths).toEqual(['Project.xcconfig', 'Project.xcconfig']);
  });

  test('builds the extension before the app', () => {
    const { dependencies } = getTarget(APP).props;
    expect(dependencies.map(({ props }) => props.target.props.name)).toEqual([EXTENSION]);
  });

  test("embeds the extension in the app's PlugIns directory", () => {
    const plugInsSubfolderSpec = 13;
    const { dstSubfolderSpec, files } = getBuildPhase(APP, 'PBXCopyFilesBuildPhase').props;
    expect(dstSubfolderSpec).toBe(plugInsSubfolderSpec);
    expect(files[0].props.fileRef.uuid).toBe(getTarget(EXTENSION).props.productReference.uuid);
  });

  test('refuses a Release build whose SERVER_HOST is localhost', () => {
    const result = spawnSync(path.join(IOS_DIRECTORY, 'scripts/bundle-javascript.sh'), {
      env: { CONFIGURATION: 'Release', SERVER_HOST: 'localhost' },
      encoding: 'utf8',
    });
    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('Set SERVER_HOST') });
  });
});

describe('the app', () => {
  const info = readPlist('Drawerful/Info.plist');

  test('starts the component that index.js registers', () => {
    const moduleName = getSwiftString(
      'Drawerful/AppDelegate.swift',
      'reactNativeFactoryModuleName',
    );
    expect(moduleName).toBe(JSON.parse(readTextFile('../app.json')).name);
  });

  test('names its scene delegate', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test.each(['Camera', 'PhotoLibrary', 'PhotoLibraryAdd', 'LocalNetwork'])(
    'explains the %s permission',
    (permission) => {
      expect(info[`NS${permission}UsageDescription`]).toMatch(/^Drawerful .+\.$/);
    },
  );

  test("permits react-native-background-fetch's task", () => {
    expect(info).toMatchObject({
      UIBackgroundModes: ['fetch'],
      BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
    });
  });

  test('registers the icon font', () => {
    expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
  });

  test('registers the drawerful URL scheme', () => {
    expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['drawerful'] }]);
  });

  test("is associated with the server's host", () => {
    const entitlements = readPlist('Drawerful/Drawerful.entitlements');
    expect(entitlements['com.apple.developer.associated-domains']).toContain(
      'applinks:$(SERVER_HOST)',
    );
  });

  test('has an opaque 1,024-pixel icon, as the App Store requires', async () => {
    const iconPath = 'Drawerful/Images.xcassets/AppIcon.appiconset/AppIcon.png';
    const metadata = await sharp(path.join(IOS_DIRECTORY, iconPath)).metadata();
    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
  });
});

test.each([
  ['AccentColor', 'primary'],
  ['Card', 'card'],
  ['Error', 'error'],
  ['OnPrimary', 'onPrimary'],
  ['Page', 'page'],
  ['Text', 'text'],
  ['TextSecondary', 'textSecondary'],
])("the %s color asset equals the theme's %s", (assetName, colorName) => {
  const { colors } = JSON.parse(
    readTextFile(`Shared/Theme.xcassets/${assetName}.colorset/Contents.json`),
  );
  const hexColors = colors.map(({ color }) => {
    const { red, green, blue } = color.components;
    return `#${red}${green}${blue}`.replaceAll('0x', '');
  });
  expect(hexColors).toEqual([lightTheme.colors[colorName], darkTheme.colors[colorName]]);
});

describe('the Swift parser', () => {
  test.each(listSwiftFiles(APP, EXTENSION, 'Shared'))('accepts %s', (filePath) => {
    expect(listSyntaxErrorLines(readTextFile(filePath))).toEqual([]);
  });

  test.each(['let = = 1', 'struct Entry { let id = 1', 'let id = makeId(1'])(
    'rejects "%s"',
    (source) => {
      expect(listSyntaxErrorLines(source)).not.toEqual([]);
    },
  );
});
