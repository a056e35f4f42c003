// The counterpart of database migration 2.
import { readVersion1Rows } from './version1Rows';

const SPAN_GAME_IDS = [
  'wordRecall',
  'numberSequence',
  'patternRecognition',
  'colorSequence',
];

/** Version 1 embeds each photo in its person, without a name. */
export const getVersion1PhotoName = personIndex => `${personIndex}.jpg`;

const upgradePerson = ({ photo, ...person }, index) => ({
  ...person,
  photoUri: photo ? getVersion1PhotoName(index) : null,
});

const upgradeMedication = ({ showOnToday, ...medication }) => ({
  ...medication,
  frequency:
    showOnToday === true && medication.times?.length > 0 ? 'daily' : null,
});

const upgradeGameLevel = gameLevel =>
  SPAN_GAME_IDS.includes(gameLevel.gameId) && Number.isInteger(gameLevel.level)
    ? {
        ...gameLevel,
        level: Math.ceil(gameLevel.level / 2),
        recentAccuracies: [],
      }
    : gameLevel;

export const upgradeVersion1 = records => {
  const tables = readVersion1Rows(records);
  const namesById = new Map(
    tables.medications?.map(({ id, name }) => [id, name]),
  );
  return {
    ...tables,
    people: tables.people?.map(upgradePerson),
    medications: tables.medications?.map(upgradeMedication),
    doseTicks: tables.doseTicks?.map(tick => ({
      ...tick,
      name: namesById.get(tick.medicationId),
    })),
    gameLevels: tables.gameLevels?.map(upgradeGameLevel),
  };
};
