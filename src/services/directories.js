// Directory names under the app's documents directory.
export const DATABASE_DIRECTORY_NAME = 'database';
export const PHOTO_DIRECTORY_NAME = 'photos';
export const SETTINGS_DIRECTORY_NAME = 'mmkv';
