import { createTestStore } from '../../test/createTestServices';
import { DEFAULT_SETTINGS } from '../constants/settings';
import { readSettings, updateSettings } from './settings';

test('the next launch reads every changed setting', async () => {
  const { services, store } = await createTestStore();

  store.dispatch(updateSettings({ textScale: 1.6 }));
  store.dispatch(updateSettings({ gentlePace: true }));

  expect(readSettings(services)).toMatchObject({
    textScale: 1.6,
    gentlePace: true,
  });
});

test('an invalid setting takes its default and the others are kept', async () => {
  const { device, services } = await createTestStore();

  device.settingsText = '{"textScale":9,"gentlePace":true}';

  expect(readSettings(services)).toMatchObject({
    textScale: 1,
    gentlePace: true,
  });
});

test('unreadable settings take their defaults', async () => {
  const { device, services } = await createTestStore();
  services.logger.logError = jest.fn();

  device.settingsText = '{"textSca';

  expect(readSettings(services)).toEqual(DEFAULT_SETTINGS);
});
