import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { roundToDecimals } from '@/domain/math';
import { getDisplaySpeedLimits, INCLINE_LIMITS_PCT } from '@/domain/speed';
import { fromDisplaySpeed, toDisplaySpeed } from '@/domain/units';
import { useProfile } from '@/shared/hooks/useProfile';
import { space } from '@/shared/theme/tokens';
import { getUnitLabel } from '@/shared/utils/formatQuantity';
import { createInclineRule, createSpeedRule } from '@/shared/utils/validateInput';

import { SettingControl } from './SettingControl';

const SPEED_INCREMENT = 0.1;
const INCLINE_INCREMENT_PCT = 0.5;

/**
 * The speed and incline controls, with `children` between them. isCompact puts them in one row.
 * onChange receives `{ speedKmh }` or `{ inclinePct }`.
 */
export function TreadmillControls({ speedKmh, inclinePct, isCompact = false, onChange, children }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const speedSetting = {
    ...t('run.speed', { returnObjects: true }),
    unit: getUnitLabel('speed', units),
    value: roundToDecimals(toDisplaySpeed(speedKmh, units), 1),
    increment: SPEED_INCREMENT,
    limits: getDisplaySpeedLimits(units),
    validate: createSpeedRule(units),
  };
  const inclineSetting = {
    ...t('run.incline', { returnObjects: true }),
    unit: t('units.percent'),
    value: inclinePct,
    increment: INCLINE_INCREMENT_PCT,
    limits: INCLINE_LIMITS_PCT,
    validate: createInclineRule(),
  };

  return (
    <View style={[styles.controls, isCompact && styles.row]}>
      <SettingControl
        setting={speedSetting}
        isCompact={isCompact}
        onChange={(value) => onChange({ speedKmh: fromDisplaySpeed(value, units) })}
      />
      {children}
      <SettingControl
        setting={inclineSetting}
        isCompact={isCompact}
        onChange={(value) => onChange({ inclinePct: value })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.stack },
  row: { flexDirection: 'row' },
});
