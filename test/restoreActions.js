// What a user does to restore a backup in a rendered app.
import { openTab, pressButton } from './actions';
import { renderApp } from './renderApp';

/** Launches the app with `options` and picks a file with `bytes` from Settings. */
export const renderWithPickedFile = async (bytes, options) => {
  const context = await renderApp(options);
  context.device.pickedDocument = bytes;
  await openTab('Settings');
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  return context;
};

/** Confirms the preview and both questions about the stored records. */
export const confirmReplacement = async () => {
  await pressButton('Restore this backup');
  await pressButton('Continue');
  await pressButton('Replace everything');
};
