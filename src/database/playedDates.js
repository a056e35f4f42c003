// A played date is a local date with a completed game. Both queries read only
// the index `gameResultsByDate` and return one row.

/** Resolves the count of all played dates, and those from `startDate` to `endDate`. */
export const summarizePlayedDates = async (
  transaction,
  { startDate, endDate },
) => {
  const [{ playedDayCount, datesJson }] = await transaction.execute(
    `SELECT
       (SELECT count(DISTINCT playedDate) FROM gameResults
        WHERE skipped = 0) AS playedDayCount,
       (SELECT json_group_array(DISTINCT playedDate) FROM gameResults
        WHERE skipped = 0 AND playedDate BETWEEN ? AND ?) AS datesJson`,
    [startDate, endDate],
  );
  return { playedDayCount, playedDates: JSON.parse(datesJson) };
};

/** Counts the consecutive played dates that end on the day before `date`. */
export const countConsecutiveDatesBefore = async (transaction, date) => {
  const [{ dayCount }] = await transaction.execute(
    `WITH RECURSIVE days (day) AS (
       VALUES (date(?, '-1 day'))
       UNION ALL
       SELECT date(day, '-1 day') FROM days
       WHERE EXISTS (SELECT 1 FROM gameResults
                     WHERE skipped = 0 AND playedDate = day))
     SELECT count(*) - 1 AS dayCount FROM days`,
    [date],
  );
  return dayCount;
};
