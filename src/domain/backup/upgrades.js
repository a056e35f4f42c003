const SPAN_GAME_IDS = [
  'wordRecall',
  'numberSequence',
  'patternRecognition',
  'colorSequence',
];

export const upgradeVersion1Records = records => ({
  ...records,
  emergencyCards: [],
  medications: records.medications?.map(medication => ({
    ...medication,
    frequency:
      medication.showOnToday && medication.times?.length > 0 ? 'daily' : null,
  })),
  doseTicks: records.doseTicks?.map(tick => ({
    ...tick,
    name: records.medications?.find(({ id }) => id === tick.medicationId)?.name,
  })),
  gameLevels: records.gameLevels?.map(gameLevel =>
    SPAN_GAME_IDS.includes(gameLevel.gameId)
      ? {
          ...gameLevel,
          level: Math.ceil(gameLevel.level / 2),
          recentAccuracies: [],
        }
      : gameLevel,
  ),
});
