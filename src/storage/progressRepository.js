/** firstRunDate is null without a finished run. */
export function selectLifetimeTotals(connection) {
  return connection.getFirstAsync(
    `SELECT COUNT(*) AS runCount, TOTAL(distanceM) AS distanceM, MIN(localDate) AS firstRunDate
     FROM Run WHERE state = 'finished'`,
  );
}

/**
 * Returns one row for each day or month of the range that has a finished run.
 *
 * @param {'day'|'month'} bucketUnit
 */
export function selectBucketDistances(connection, { fromDate, toDate }, bucketUnit) {
  return connection.getAllAsync(
    `SELECT DATE(localDate, ?) AS startDate, TOTAL(distanceM) AS distanceM
     FROM Run WHERE state = 'finished' AND localDate BETWEEN ? AND ?
     GROUP BY startDate`,
    [`start of ${bucketUnit}`, fromDate, toDate],
  );
}
