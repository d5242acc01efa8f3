import { buildScope } from '@drawerful/app/src/services/session';
import {
  createDocumentBodySchema,
  endpoints,
  ERROR_DEFINITIONS,
  MAX_FILE_BYTES,
  MAX_NAME_LENGTH,
} from '@drawerful/contract';
import { describe, expect, test } from 'vitest';
import {
  getSwiftExpression,
  getSwiftNumber,
  getSwiftString,
  getTypeScriptString,
  listSwiftStrings,
  readPlist,
  readTextFile,
} from './iosProject';

const APP_GROUP = 'Shared/AppGroup.swift';
const INBOX_ENTRY = 'ShareExtension/InboxEntry.swift';
const SESSION = 'ShareExtension/Session.swift';
const UPLOADER = 'ShareExtension/DocumentUploader.swift';

test('the share sheet opens ShareViewController', () => {
  expect(readPlist('ShareExtension/Info.plist').NSExtension).toMatchObject({
    NSExtensionPointIdentifier: 'com.apple.share-services',
    NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).ShareViewController',
  });
});

test.each(['Sent to Filing Basket', 'Open the app and sign in first.'])(
  'the status view has the message "%s"',
  (message) => {
    const source = readTextFile('ShareExtension/ShareStatusView.swift');
    expect(listSwiftStrings(source)).toContain(message);
  },
);

describe('agreement with the app', () => {
  test.each([
    [APP_GROUP, 'identifier', 'tokenStore.ts', 'KEYCHAIN_ACCESS_GROUP'],
    [APP_GROUP, 'identifier', 'sharedInbox.ts', 'APP_GROUP'],
    [APP_GROUP, 'inboxDirectoryName', 'sharedInbox.ts', 'INBOX_DIRECTORY_NAME'],
    [SESSION, 'keychainService', 'tokenStore.ts', 'KEYCHAIN_SERVICE'],
    [SESSION, 'scopeFileName', 'sharedInbox.ts', 'SCOPE_FILE_NAME'],
    [INBOX_ENTRY, 'contentFileName', 'sharedInbox.ts', 'CONTENT_FILE_NAME'],
    [INBOX_ENTRY, 'metadataFileName', 'sharedInbox.ts', 'ENTRY_FILE_NAME'],
  ])('%s %s equals %s %s', (swiftFile, swiftName, typeScriptFile, typeScriptName) => {
    const expected = getTypeScriptString(typeScriptFile, typeScriptName);
    expect(getSwiftString(swiftFile, swiftName)).toBe(expected);
  });

  test('a scope starts with the server URL, where Session.swift reads it', () => {
    const scope = buildScope('https://papers.example.com', { id: 'a', businessId: 'b' });
    expect(scope.split('|')[0]).toBe('https://papers.example.com');
  });
});

describe('agreement with the contract', () => {
  const uploaderSource = readTextFile(UPLOADER);
  const bodyKeys = getSwiftExpression(UPLOADER, 'createDocumentBody').match(/\w+(?=":)/g);
  const bodyFields = createDocumentBodySchema.shape;

  test('the file size limit is MAX_FILE_BYTES', () => {
    expect(getSwiftNumber('ShareExtension/FileValidator.swift', 'maxFileBytes')).toBe(
      MAX_FILE_BYTES,
    );
  });

  test('the name length limit is MAX_NAME_LENGTH', () => {
    expect(getSwiftNumber(UPLOADER, 'maxNameLength')).toBe(MAX_NAME_LENGTH);
  });

  test.each([
    ['unsupportedType', 'unsupported_file_type'],
    ['tooLarge', 'file_too_large'],
    ['empty', 'empty_file'],
  ])('FileRefusal.%s has the message of %s', (name, code) => {
    const expression = getSwiftExpression('ShareExtension/FileRefusal.swift', name);
    expect(listSwiftStrings(expression)).toEqual([code, ERROR_DEFINITIONS[code].message]);
  });

  test.each(listSwiftStrings(getSwiftExpression(UPLOADER, 'refusalCodes')))(
    'the refusal code %s is an error code',
    (code) => {
      expect(ERROR_DEFINITIONS).toHaveProperty(code);
    },
  );

  test.each(['createDocument', 'uploadPage', 'cancelUpload'])(
    '%s has its method and path',
    (name) => {
      const { method, path } = endpoints[name];
      const swiftPath = path.slice(1).replace(':id', '\\(entry.id)').replace(':index', '0');
      expect(uploaderSource).toContain(`method: "${method.toUpperCase()}", path: "${swiftPath}"`);
    },
  );

  test('uploadPage has every required header', () => {
    const headerNames = Object.keys(endpoints.uploadPage.headers.shape);
    expect(listSwiftStrings(uploaderSource)).toEqual(expect.arrayContaining(headerNames));
  });

  test('the createDocument body has every required field', () => {
    const requiredKeys = Object.keys(bodyFields).filter(
      (key) => !bodyFields[key].safeParse(undefined).success,
    );
    expect(bodyKeys).toEqual(expect.arrayContaining(requiredKeys));
  });

  test('the createDocument body has no unknown field', () => {
    expect(Object.keys(bodyFields)).toEqual(expect.arrayContaining(bodyKeys));
  });
});
