import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { calculateSpeedKmh } from '@/domain/speed';
import { ActionButton } from '@/shared/components/ActionButton';
import { MetricRow } from '@/shared/components/MetricRow';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors } from '@/shared/theme/tokens';
import { formatGoalTitle } from '@/shared/utils/formatGoal';
import { formatDuration, formatPace } from '@/shared/utils/formatQuantity';

import { PanelHeader } from '../PanelHeader';

export function RaceDayPanel({ goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useProfile();
  const goalSpeedKmh = calculateSpeedKmh(goal.raceDistanceM, goal.targetTimeSec);
  const metrics = [
    { label: t('home.raceDay.goalPace'), ...formatPace(goalSpeedKmh, units) },
    { label: t('home.raceDay.halfway'), value: formatDuration(goal.targetTimeSec / 2) },
  ];

  return (
    <Panel accent={colors.brand}>
      <PanelHeader
        icon={Flag}
        accent={colors.brand}
        label={t('home.raceDay.label')}
        title={formatGoalTitle(goal, units)}
      />
      <MetricRow metrics={metrics} variant="figure" />
      <ActionButton
        label={t('home.start')}
        icon={Play}
        onPress={() => navigation.navigate('RunSetup', { raceGoal: goal })}
      />
    </Panel>
  );
}
