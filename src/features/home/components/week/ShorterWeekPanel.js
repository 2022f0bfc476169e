import { useTranslation } from 'react-i18next';

import { LabelRow } from '@/shared/components/LabelRow';
import { Panel } from '@/shared/components/Panel';
import { WeekReason } from '@/shared/components/plan/WeekReason';
import { useProfile } from '@/shared/hooks/useProfile';
import { formatDistance } from '@/shared/utils/formatQuantity';

/** Says that the weekly rule shrank `week`, and offers last week's distance instead. */
export function ShorterWeekPanel({ week }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const label = t('home.week.shorter', {
    previous: formatDistance(week.previousFullDistanceM, units).value,
    current: formatDistance(week.fullDistanceM, units).text,
  });
  return (
    <Panel>
      <LabelRow label={label} />
      <WeekReason week={week} />
    </Panel>
  );
}
