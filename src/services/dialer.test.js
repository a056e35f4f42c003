import { Linking, Platform } from 'react-native';
import { dialer } from './dialer';

const DIAL_URL = 'tel:2025550143';

beforeEach(() => {
  Linking.canOpenURL.mockReset().mockResolvedValue(true);
  Linking.openURL.mockReset().mockResolvedValue(true);
});

describe('on android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('dials although canOpenURL is false', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    const result = await dialer.openDialer(DIAL_URL);

    expect(result).toEqual({ status: 'opened' });
    expect(Linking.openURL).toHaveBeenCalledWith(DIAL_URL);
  });

  test('reports a device without a dialer', async () => {
    Linking.openURL.mockRejectedValue(
      new Error('No Activity found to handle Intent'),
    );

    expect(await dialer.openDialer(DIAL_URL)).toEqual({
      status: 'unavailable',
    });
  });
});

describe('on ios', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('dials when canOpenURL is true', async () => {
    const result = await dialer.openDialer(DIAL_URL);

    expect(result).toEqual({ status: 'opened' });
    expect(Linking.openURL).toHaveBeenCalledWith(DIAL_URL);
  });

  test('reports a device that cannot call', async () => {
    Linking.canOpenURL.mockResolvedValue(false);

    expect(await dialer.openDialer(DIAL_URL)).toEqual({
      status: 'unavailable',
    });
  });

  test('reports a canceled or failed call as unconfirmed', async () => {
    Linking.openURL.mockRejectedValue(
      new Error(`Unable to open URL: ${DIAL_URL}`),
    );

    expect(await dialer.openDialer(DIAL_URL)).toEqual({
      status: 'unconfirmed',
    });
  });
});
