import { renderRoute } from '../../../test/renderScreen';
import { ROUTES } from '../../constants/routes';

test('the editor announces that its record has been deleted', async () => {
  const { device } = await renderRoute(ROUTES.NOTE_EDITOR, {
    params: { id: 'deleted' },
    device: { isScreenReaderEnabled: true },
  });

  expect(device.announcements).toEqual(['This note has been deleted.']);
});
