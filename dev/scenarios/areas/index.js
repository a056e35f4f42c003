import { getRelativeDate } from '../records';
import { SAMPLE_PHOTOS } from '../samplePhotos';
import * as appointments from './appointments';
import * as games from './games';
import * as medications from './medications';
import * as memories from './memories';
import * as routine from './routine';
import * as safety from './safety';

const AREAS = [appointments, games, medications, memories, routine, safety];

const mergeAreas = buildRecords =>
  Object.assign({}, ...AREAS.map(buildRecords));

const createUsedScenario = buildRecords => ({
  settings: { lastBackupDate: getRelativeDate(-6) },
  photos: SAMPLE_PHOTOS,
  records: mergeAreas(buildRecords),
});

/** A month of use, up to this morning. */
export const createSampleScenario = () =>
  createUsedScenario(area => area.buildSample());

/** The sample after `dayCount` days of heavy use, with an unbroken streak. */
export const createHeavyUseScenario = dayCount =>
  createUsedScenario(area => area.buildHeavyUse(dayCount));

/** Every text field at its maximum length. */
export const createLongestScenario = () => ({
  photos: SAMPLE_PHOTOS,
  records: mergeAreas(area => area.buildLongest()),
});
