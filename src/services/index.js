import { accessibility } from './accessibility';
import { createDatabase } from './database';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';
import { logger } from './logger';
import { notifications } from './notifications';
import { pdfGenerator } from './pdfGenerator';
import { createSettingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';

export const createNativeServices = () => ({
  accessibility,
  database: createDatabase(),
  dialer,
  documentPicker,
  fileSystem,
  imagePicker,
  logger,
  notifications,
  pdfGenerator,
  random: Math.random,
  settingsStorage: createSettingsStorage(),
  shareSheet,
  splashScreen,
});
