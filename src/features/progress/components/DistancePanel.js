import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { PERIOD_KINDS } from '@/domain/progress/periods';
import { OptionTabs } from '@/shared/components/OptionTabs';
import { Panel } from '@/shared/components/Panel';
import { QueryContent } from '@/shared/components/QueryContent';
import { RoundIconButton } from '@/shared/components/RoundIconButton';
import { useProfile } from '@/shared/hooks/useProfile';
import { useToday } from '@/shared/hooks/useToday';
import { formatDistance } from '@/shared/utils/formatQuantity';

import { ChartHeader } from './charts/ChartHeader';
import { DistanceChart } from './charts/DistanceChart';
import { useDistanceChart } from '../hooks/useDistanceChart';
import { usePeriodSelection } from '../hooks/usePeriodSelection';
import { formatPeriod } from '../utils/formatProgress';

export function DistancePanel({ firstRunDate }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const today = useToday();
  const selection = usePeriodSelection(firstRunDate);
  const chartQuery = useDistanceChart(selection.period);

  return (
    <>
      <OptionTabs
        label={t('progress.distance.period')}
        options={PERIOD_KINDS.map((kind) => ({
          value: kind,
          label: t(`progress.distance.${kind}.name`),
        }))}
        value={selection.period.kind}
        onChange={selection.selectKind}
      />
      <Panel>
        <QueryContent query={chartQuery}>
          {({ period, totalDistanceM, buckets }) => (
            <>
              <ChartHeader
                label={formatPeriod(period, today)}
                quantity={formatDistance(totalDistanceM, units)}
              >
                <RoundIconButton
                  isPlain
                  icon={ChevronLeft}
                  label={t(`progress.distance.${period.kind}.previous`)}
                  isDisabled={!selection.hasPrevious}
                  onPress={selection.selectPrevious}
                />
                <RoundIconButton
                  isPlain
                  icon={ChevronRight}
                  label={t(`progress.distance.${period.kind}.next`)}
                  isDisabled={!selection.hasNext}
                  onPress={selection.selectNext}
                />
              </ChartHeader>
              {/* A new key clears the tapped bar and replays the animation. */}
              <DistanceChart
                key={period.kind + period.fromDate}
                period={period}
                buckets={buckets}
              />
            </>
          )}
        </QueryContent>
      </Panel>
    </>
  );
}
