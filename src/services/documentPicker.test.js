import { NativeModules, Platform } from 'react-native';

// The library reads its native module on import, so the adapter loads after it.
const nativeModule = {
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};
NativeModules.RNDocumentPicker = nativeModule;
const { documentPicker } = require('./documentPicker');

const BACKUP_PATH = '/cache/My backup.zip';
const BACKUP_URI = 'file:///cache/My%20backup.zip';

const createNativeError = code => Object.assign(new Error(code), { code });

describe.each([
  {
    platform: 'android',
    uri: 'content://downloads/document/42',
    saveDialogMethod: 'saveDocument',
  },
  {
    platform: 'ios',
    uri: 'file:///tmp/com.memoryporch.app-Inbox/backup.zip',
    saveDialogMethod: 'writeDocuments',
  },
])('on $platform', ({ platform, uri, saveDialogMethod }) => {
  const metadata = {
    uri,
    name: 'backup.zip',
    size: 512,
    type: 'application/zip',
    error: null,
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.clearAllMocks();
    nativeModule.pick.mockResolvedValue([{ ...metadata }]);
    nativeModule.saveDocument.mockResolvedValue({ uri });
    nativeModule.writeDocuments.mockResolvedValue([metadata]);
  });

  test('resolves the URI and size of a picked document', async () => {
    expect(await documentPicker.pickDocument()).toEqual({
      status: 'picked',
      uri,
      size: 512,
    });
  });

  test('reports a canceled pick', async () => {
    nativeModule.pick.mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await documentPicker.pickDocument()).toEqual({ status: 'canceled' });
  });

  test('rejects when the picker cannot open', async () => {
    nativeModule.pick.mockRejectedValue(createNativeError('NULL_PRESENTER'));

    await expect(documentPicker.pickDocument()).rejects.toThrow(
      'NULL_PRESENTER',
    );
  });

  test('saves a copy under the name of the source file', async () => {
    const result = await documentPicker.saveDocument(BACKUP_PATH);

    expect(result).toEqual({ status: 'saved' });
    expect(nativeModule[saveDialogMethod]).toHaveBeenCalledWith({
      sourceUris: [BACKUP_URI],
      fileName: 'My backup.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('reports a canceled save', async () => {
    nativeModule[saveDialogMethod].mockRejectedValue(
      createNativeError('OPERATION_CANCELED'),
    );

    expect(await documentPicker.saveDocument(BACKUP_PATH)).toEqual({
      status: 'canceled',
    });
  });

  test('rejects a save that resolves with an error', async () => {
    nativeModule.writeDocuments.mockResolvedValue([
      { ...metadata, error: 'No data was copied to the destination file' },
    ]);

    await expect(documentPicker.saveDocument(BACKUP_PATH)).rejects.toThrow(
      'No data was copied',
    );
  });
});

test('offers files of every type, since a provider may mislabel a backup', async () => {
  const { types } = require('@react-native-documents/picker');
  nativeModule.pick.mockResolvedValue([
    { uri: BACKUP_URI, size: 512, type: 'text/plain' },
  ]);

  await documentPicker.pickDocument();

  expect(nativeModule.pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: [types.allFiles] }),
  );
});

test('resolves the decoded path of a local copy', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([
    { status: 'success', sourceUri: 'content://42', localUri: BACKUP_URI },
  ]);

  expect(await documentPicker.copyDocument('content://42')).toEqual({
    status: 'copied',
    path: BACKUP_PATH,
  });
});

test('reports the empty file that Android refuses to copy', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([
    {
      status: 'error',
      copyError: 'No data was copied to the destination file',
    },
  ]);

  expect(await documentPicker.copyDocument('content://42')).toEqual({
    status: 'empty',
  });
});

test('rejects a copy that the provider denies', async () => {
  nativeModule.keepLocalCopy.mockResolvedValue([
    {
      status: 'error',
      sourceUri: 'content://42',
      copyError: 'Permission Denial',
    },
  ]);

  await expect(documentPicker.copyDocument('content://42')).rejects.toThrow(
    'Permission Denial',
  );
});
