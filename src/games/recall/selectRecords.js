import { shuffleItems } from '../../utils/random';

const MAX_RECORD_COUNT = 8;
const MAX_NEW_COUNT = 3;
const MAX_MISSED_COUNT = 2;

// The timestamps are ISO 8601 in UTC, so they sort as text.
const compareLastAsked = (first, second) => {
  const firstTime = first.lastAskedAt ?? '';
  const secondTime = second.lastAskedAt ?? '';
  return Number(firstTime > secondTime) - Number(firstTime < secondTime);
};

/**
 * Returns `{ record, needsStudy }` for each record of one game. A record is new
 * if it has never been asked with its current answer.
 */
export const selectRecords = (getAnswer, { level, records, random }) => {
  const isNew = record => record.lastAskedAnswer !== getAnswer(record);
  const sortedRecords = shuffleItems(records, random).sort(compareLastAsked);
  const askedRecords = sortedRecords.filter(record => !isNew(record));
  const rankedRecords = new Set([
    ...sortedRecords.filter(isNew).slice(0, MAX_NEW_COUNT),
    ...askedRecords
      .filter(record => record.wasMissed)
      .slice(0, MAX_MISSED_COUNT),
    ...askedRecords.slice(0, MAX_RECORD_COUNT),
  ]);

  return [...rankedRecords]
    .slice(0, Math.min(MAX_RECORD_COUNT, 4 + level))
    .map(record => ({ record, needsStudy: isNew(record) || record.wasMissed }));
};
