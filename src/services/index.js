import { accessibility } from './accessibility';
import { archive } from './archive';
import { createDatabase } from './database';
import { dialer } from './dialer';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { imagePicker } from './imagePicker';
import { locale } from './locale';
import { logger } from './logger';
import { notifications } from './notifications';
import { pdfGenerator } from './pdfGenerator';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { createTextStorage } from './textStorage';

export const createNativeServices = () => ({
  accessibility,
  archive,
  database: createDatabase(),
  dialer,
  documentPicker,
  draftStorage: createTextStorage('memory-porch-draft', 'draft'),
  fileSystem,
  imagePicker,
  locale,
  logger,
  notifications,
  pdfGenerator,
  random: Math.random,
  settingsStorage: createTextStorage('memory-porch', 'settings'),
  shareSheet,
  splashScreen,
});
