import { sumBy } from '@/domain/math';
import { getBucketUnit, listBucketDates } from '@/domain/progress/periods';
import {
  selectBucketDistances,
  selectLifetimeTotals,
  selectRunTotals,
} from '@/storage/runStatisticsRepository';

/** `buckets` has a `{ startDate, distanceM }` for every bar, including those without a run. */
async function loadDistanceChart(connection, period) {
  const rows = await selectBucketDistances(connection, period, getBucketUnit(period));
  const distancesByDate = new Map(rows.map((row) => [row.startDate, row.distanceM]));
  const buckets = listBucketDates(period).map((startDate) => ({
    startDate,
    distanceM: distancesByDate.get(startDate) ?? 0,
  }));
  return { period, buckets, totalDistanceM: sumBy(rows, (row) => row.distanceM) };
}

export function createProgressService({ database }) {
  return {
    getLifetimeTotals: () => database.read(selectLifetimeTotals),
    getPeriodTotals: (period) => database.read((connection) => selectRunTotals(connection, period)),
    getDistanceChart: (period) =>
      database.read((connection) => loadDistanceChart(connection, period)),
  };
}
