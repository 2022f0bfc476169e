import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toDisplayDistance } from '@/domain/units';
import { useProfile } from '@/shared/hooks/useProfile';
import { space } from '@/shared/theme/tokens';
import { formatRunDistance, getUnitLabel } from '@/shared/utils/formatQuantity';

import { LiveFigure } from './LiveFigure';
import { useLiveRun } from '../../hooks/useLiveRun';

// A third digit before the decimal point would not fit at the large size.
const MAX_LARGE_DISTANCE = 99.99;

export function LiveDistance({ isLarge }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const unit = getUnitLabel('distance', units);
  const fitsLargeSize = useLiveRun(
    (run) => toDisplayDistance(run.distanceM, units) <= MAX_LARGE_DISTANCE,
  );
  const sizeProps =
    isLarge && fitsLargeSize
      ? {
          variant: 'figureHero',
          label: t(`run.live.distanceUnits.${units}`),
          labelStyle: styles.heroLabel,
        }
      : { variant: 'figureHuge', unit };
  return (
    <LiveFigure
      formatValue={(run) => formatRunDistance(run.distanceM, units).value}
      describeValue={(value) => t('run.live.spoken.distance', { value, unit })}
      {...sizeProps}
    />
  );
}

const styles = StyleSheet.create({
  // Digits have no descenders, so the label moves up into the unused part of their line.
  heroLabel: { marginTop: -space.stack, marginBottom: space.stack },
});
