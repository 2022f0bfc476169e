import { useState } from 'react';

import { addLocalDays } from '@/domain/calendar';
import { getPeriod } from '@/domain/progress/periods';
import { useToday } from '@/shared/hooks/useToday';

export const INITIAL_PERIOD_KIND = 'week';

/**
 * Steps through the periods from firstRunDate to today. A change of kind keeps the date, so a week
 * of several years ago is a few presses away through Year and Month.
 */
export function usePeriodSelection(firstRunDate) {
  const today = useToday();
  const [kind, setKind] = useState(INITIAL_PERIOD_KIND);
  // null selects the current period, which then advances at midnight.
  const [pastDate, setPastDate] = useState(null);
  const period = getPeriod(kind, pastDate ?? today);

  function selectDate(localDate) {
    setPastDate(getPeriod(kind, localDate).toDate < today ? localDate : null);
  }

  return {
    period,
    hasPrevious: period.fromDate > firstRunDate,
    hasNext: period.toDate < today,
    selectKind: setKind,
    selectPrevious: () => selectDate(addLocalDays(period.fromDate, -1)),
    selectNext: () => selectDate(addLocalDays(period.toDate, 1)),
  };
}
