// What a user does to restore a backup in a rendered app.
import { ROUTES } from '../src/constants/routes';
import { pressButton } from './actions';
import { renderRoute } from './renderScreen';

/** Opens the restore screen with `options` and picks a file with `bytes`. */
export const renderWithPickedFile = async (bytes, options) => {
  const context = await renderRoute(ROUTES.RESTORE_BACKUP, options);
  context.device.pickedDocument = bytes;
  await pressButton('Choose a file');
  return context;
};

/** Confirms the preview and both questions about the stored records. */
export const confirmReplacement = async () => {
  await pressButton('Restore this backup');
  await pressButton('Continue');
  await pressButton('Replace everything');
};
