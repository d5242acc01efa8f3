import { buildInviteLink, MAX_FILE_BYTES } from '@drawerful/contract';
import { describe, expect, test } from 'vitest';
import { darkTheme, lightTheme } from '@drawerful/app/src/constants/theme';
import {
  getKotlinConstant,
  listAttributeValues,
  listDefinedResources,
  listElements,
  listSourceFiles,
  listSyntaxErrors,
  parseXmlFile,
  readAppFile,
  readSourceFile,
} from './androidProject';

const APPLICATION_ID = 'com.drawerful.app';
const PACKAGE_DIRECTORY = `java/${APPLICATION_ID.replaceAll('.', '/')}`;
const RESOURCE_REFERENCE_PATTERN = /(?:@|\bR\.)([a-z]+)[/.](\w+)/g;

const kotlinFiles = listSourceFiles('.kt');
const xmlFiles = listSourceFiles('.xml');
const manifest = parseXmlFile('AndroidManifest.xml');
const [application] = listElements(manifest, 'application');

function getActivity(name) {
  const activities = listElements(manifest, 'activity');
  return activities.find((activity) => activity.getAttribute('android:name') === name);
}

function getLinkFilter(scheme) {
  return listElements(getActivity('.MainActivity'), 'intent-filter').find((filter) =>
    listAttributeValues(filter, 'data', 'android:scheme').includes(scheme),
  );
}

describe('sources', () => {
  test('the Kotlin parser reports invalid syntax', () => {
    expect(listSyntaxErrors('class Broken { fun = }')).not.toEqual([]);
  });

  test.each(kotlinFiles)('%s is valid Kotlin syntax', (filePath) => {
    expect(listSyntaxErrors(readSourceFile(filePath))).toEqual([]);
  });

  test.each(xmlFiles)('%s parses as XML', (filePath) => {
    expect(() => parseXmlFile(filePath)).not.toThrow();
  });

  test('every referenced resource is defined by the project or by AppCompat', () => {
    const references = [...xmlFiles, ...kotlinFiles]
      .flatMap((filePath) => [...readSourceFile(filePath).matchAll(RESOURCE_REFERENCE_PATTERN)])
      .map(([, type, name]) => `${type}/${name}`)
      .filter((reference) => !reference.includes('/abc_'));

    expect(references).toContain('mipmap/ic_launcher');
    expect(listDefinedResources()).toEqual(expect.arrayContaining(references));
  });

  test.each([
    ['values', lightTheme],
    ['values-night', darkTheme],
  ])('the colors in %s match the theme', (directory, { colors }) => {
    const entries = listElements(parseXmlFile(`res/${directory}/colors.xml`), 'color').map(
      (color) => [color.getAttribute('name'), color.textContent],
    );

    expect(Object.fromEntries(entries)).toMatchObject({
      primary: colors.primary,
      screen_background: colors.page,
    });
  });
});

describe('identifiers', () => {
  test.each(['namespace', 'applicationId'])("Gradle's %s is the application id", (property) => {
    expect(readAppFile('android/app/build.gradle')).toContain(`${property} "${APPLICATION_ID}"`);
  });

  test.each([
    application.getAttribute('android:name'),
    ...listAttributeValues(manifest, 'activity', 'android:name'),
  ])("the manifest's class %s is declared in the application's package", (relativeName) => {
    const className = relativeName.slice('.'.length);
    const source = readSourceFile(`${PACKAGE_DIRECTORY}/${className}.kt`);

    expect(source).toContain(`package ${APPLICATION_ID}\n`);
    expect(source).toContain(`class ${className} :`);
  });

  test('MainActivity renders the component that JavaScript registers', () => {
    const { name } = JSON.parse(readAppFile('app.json'));

    expect(readSourceFile(`${PACKAGE_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${name}"`,
    );
  });
});

describe('privacy', () => {
  test('the manifest requests only the network, the camera and notifications', () => {
    const permissions = listElements(manifest, 'uses-permission')
      .filter((permission) => permission.getAttribute('tools:node') !== 'remove')
      .map((permission) => permission.getAttribute('android:name'));

    expect(permissions).toEqual([
      'android.permission.INTERNET',
      'android.permission.CAMERA',
      'android.permission.POST_NOTIFICATIONS',
    ]);
  });

  test('backup is disabled', () => {
    expect(application.getAttribute('android:allowBackup')).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', (section) => {
    const resourceName = application.getAttribute('android:dataExtractionRules').slice('@'.length);
    const [rules] = listElements(parseXmlFile(`res/${resourceName}.xml`), section);

    expect(listAttributeValues(rules, 'exclude', 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });

  test("cleartext traffic follows React Native's placeholder, which is false in release", () => {
    expect(application.getAttribute('android:usesCleartextTraffic')).toBe(
      '${usesCleartextTraffic}',
    );
  });
});

describe('links', () => {
  test('app links cover invites and sign-in links only', () => {
    const invitePath = new URL(buildInviteLink('https://papers.example.com', 'CODE')).pathname;
    const paths = listAttributeValues(getLinkFilter('https'), 'data', 'android:path');

    expect(paths).toEqual([invitePath, '/app/email-link']);
  });

  test.each(['https', 'drawerful'])('a browser can open a link with the %s scheme', (scheme) => {
    expect(listAttributeValues(getLinkFilter(scheme), 'category', 'android:name')).toEqual([
      'android.intent.category.DEFAULT',
      'android.intent.category.BROWSABLE',
    ]);
  });
});

describe('share-in', () => {
  const shareActivity = getActivity('.ShareActivity');

  test('ShareActivity receives one file or many', () => {
    expect(listAttributeValues(shareActivity, 'action', 'android:name')).toEqual([
      'android.intent.action.SEND',
      'android.intent.action.SEND_MULTIPLE',
    ]);
  });

  test('ShareActivity is excluded from Recents', () => {
    expect(shareActivity.getAttribute('android:excludeFromRecents')).toBe('true');
  });

  test("the size limit is the contract's", () => {
    const literal = getKotlinConstant(`${PACKAGE_DIRECTORY}/SharedInbox.kt`, 'MAX_FILE_BYTES');

    expect(Number(literal.replaceAll('_', ''))).toBe(MAX_FILE_BYTES);
  });

  test.each([
    ['INBOX_DIRECTORY_NAME', 'SharedInbox.kt'],
    ['SCOPE_FILE_NAME', 'SharedInbox.kt'],
    ['CONTENT_FILE_NAME', 'SharedInbox.kt'],
    ['ENTRY_FILE_NAME', 'SharedInbox.kt'],
    ['ERROR_TOO_LARGE', 'SharedInbox.kt'],
    ['ERROR_UNREADABLE', 'SharedInbox.kt'],
    ['INBOX_CHANGED_EVENT', 'ShareActivity.kt'],
  ])('TypeScript uses the same value as %s in %s', (name, fileName) => {
    const value = JSON.parse(getKotlinConstant(`${PACKAGE_DIRECTORY}/${fileName}`, name));

    expect(readAppFile('src/device/phone/sharedInbox.ts')).toContain(`'${value}'`);
  });
});
