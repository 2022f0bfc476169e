import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { canKeepLastWeekDistance } from '@/domain/plan/weeklyVolume';
import { WeekReason } from '@/shared/components/plan/WeekReason';

import { FooterRow } from '../FooterRow';
import { PanelSection, SectionedPanel } from '../SectionedPanel';
import { WeekDays } from './WeekDays';

export function WeekPanel({ week, days, hasRuns }) {
  const { t } = useTranslation();
  return (
    <SectionedPanel>
      <WeekDays week={week} days={days} />
      {canKeepLastWeekDistance(week) && (
        <PanelSection style={styles.reason}>
          <WeekReason week={week} />
        </PanelSection>
      )}
      {!hasRuns && (
        <FooterRow
          icon={Footprints}
          title={t('home.noRuns.title')}
          description={t('home.noRuns.description')}
        />
      )}
    </SectionedPanel>
  );
}

const styles = StyleSheet.create({
  reason: { paddingTop: 0 },
});
