export const MIN_LEVEL = 1;
export const MAX_LEVEL = 10;

/** A game built from saved records unlocks at this record count. */
export const MIN_RECORD_COUNT = 3;

export const GAME_COUNT_BY_LENGTH_MIN = { 5: 2, 7: 3, 10: 4 };

/**
 * The domains that each game's results credit. The key order breaks ties in
 * session selection. The keys are stored in the database and in backups.
 */
export const DOMAIN_IDS_BY_GAME_ID = {
  memoryMatch: ['memory'],
  colorSequence: ['attention', 'patterns'],
  categorySort: ['executiveFunction'],
  objectRecall: ['association', 'spatialReasoning'],
  wordRecall: ['memory'],
  numberSequence: ['attention'],
  patternRecognition: ['patterns', 'spatialReasoning'],
  facesAndNames: ['association'],
};

export const GAME_IDS = Object.keys(DOMAIN_IDS_BY_GAME_ID);

/** How a span game names one round's `group` of items, and each `item`. */
export const SPAN_NOUNS_BY_GAME_ID = {
  wordRecall: { group: 'list', item: 'word' },
  numberSequence: { group: 'sequence', item: 'number' },
  patternRecognition: { group: 'pattern', item: 'square' },
  colorSequence: { group: 'sequence', item: 'color' },
};
