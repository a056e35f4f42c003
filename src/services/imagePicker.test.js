import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

// Both platforms resolve every outcome, in these same shapes.
describe.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
])('from the %s', (source, launchPicker) => {
  test('resolves the decoded path of the photo', async () => {
    launchPicker.mockResolvedValue({
      assets: [
        {
          uri: 'file:///app%20data/photo.jpg',
          type: 'image/jpeg',
          width: 480,
          height: 640,
        },
      ],
    });

    expect(await imagePicker.pickImage(source)).toEqual({
      status: 'picked',
      path: '/app data/photo.jpg',
    });
  });

  test('limits the photo to 1,024 pixels a side', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    await imagePicker.pickImage(source);

    expect(launchPicker).toHaveBeenLastCalledWith(
      expect.objectContaining({ maxWidth: 1024, maxHeight: 1024 }),
    );
  });

  test('reports a cancellation', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });

    expect(await imagePicker.pickImage(source)).toEqual({ status: 'canceled' });
  });

  test('reports a denied permission', async () => {
    launchPicker.mockResolvedValue({ errorCode: 'permission' });

    expect(await imagePicker.pickImage(source)).toEqual({ status: 'denied' });
  });

  test('rejects with the message of any other error', async () => {
    launchPicker.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Activity error',
    });

    await expect(imagePicker.pickImage(source)).rejects.toThrow(
      `source=${source}: Activity error`,
    );
  });
});

test('reports a device without a camera', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });

  expect(await imagePicker.pickImage('camera')).toEqual({
    status: 'unavailable',
  });
});
