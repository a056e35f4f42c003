import { NativeModules, Platform } from 'react-native';

// The library reads its native module on import, so the adapter loads after it.
const nativeModule = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};
NativeModules.RNShare = nativeModule;
const { shareSheet } = require('./shareSheet');

const PDF_PATH = '/cache/My summary.pdf';
const PDF_URI = 'file:///cache/My%20summary.pdf';

describe.each([
  { platform: 'android', expectedOptions: { url: PDF_URI } },
  { platform: 'ios', expectedOptions: { urls: [PDF_URI] } },
])('on $platform', ({ platform, expectedOptions }) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  test('shares the PDF by its encoded URI', async () => {
    nativeModule.open.mockResolvedValue({ success: true, message: 'OK' });

    await shareSheet.sharePdf(PDF_PATH);

    expect(nativeModule.open).toHaveBeenLastCalledWith(
      expect.objectContaining({ ...expectedOptions, type: 'application/pdf' }),
    );
  });

  test('resolves when the user cancels', async () => {
    nativeModule.open.mockResolvedValue({
      success: false,
      message: 'CANCELED',
    });

    await expect(shareSheet.sharePdf(PDF_PATH)).resolves.toBeUndefined();
  });

  test('rejects when the share sheet cannot open', async () => {
    nativeModule.open.mockRejectedValue(new Error('not_available'));

    await expect(shareSheet.sharePdf(PDF_PATH)).rejects.toThrow(
      'not_available',
    );
  });
});
