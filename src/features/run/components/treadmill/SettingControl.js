import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { clamp, roundToDecimals } from '@/domain/math';
import { AppText } from '@/shared/components/AppText';
import { Metric } from '@/shared/components/Metric';
import { Panel } from '@/shared/components/Panel';
import { Touchable } from '@/shared/components/Touchable';
import { colors, radii, space, touchSizes } from '@/shared/theme/tokens';
import { formatNumber } from '@/shared/utils/formatQuantity';

import { RepeatButton } from './RepeatButton';
import { SettingSheet } from './SettingSheet';

/**
 * A value with minus and plus buttons, which isCompact moves below it. A tap on the value opens a
 * sheet for typing it. `setting` is built by TreadmillControls, in display units.
 */
export function SettingControl({ setting, isCompact, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, unit, value, increment, limits } = setting;
  const valueText = formatNumber(value, 1);
  const buttonStyle = isCompact ? styles.compactButton : styles.button;

  function changeValue(requestedValue) {
    const newValue = clamp(roundToDecimals(requestedValue, 1), limits.min, limits.max);
    if (newValue !== value) onChange(newValue);
  }

  // A typed value is reported even when it is unchanged, because the runner chose it.
  function handleSubmit(typedValue) {
    setIsSheetOpen(false);
    onChange(roundToDecimals(typedValue, 1));
  }

  const decreaseButton = (
    <RepeatButton
      icon={Minus}
      label={setting.decreaseLabel}
      isAtLimit={value <= limits.min}
      onPress={() => changeValue(value - increment)}
      style={buttonStyle}
    />
  );
  const increaseButton = (
    <RepeatButton
      icon={Plus}
      label={setting.increaseLabel}
      isAtLimit={value >= limits.max}
      onPress={() => changeValue(value + increment)}
      style={buttonStyle}
    />
  );

  return (
    <Panel style={isCompact ? styles.compactPanel : styles.panel}>
      {!isCompact && decreaseButton}
      <Touchable
        aria-label={`${label}: ${valueText} ${unit}`}
        accessibilityHint={t('run.typeValueHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.value}
      >
        <AppText variant="label">{label}</AppText>
        <Metric variant={isCompact ? 'figure' : 'figureLarge'} value={valueText} unit={unit} />
      </Touchable>
      {isCompact ? (
        <View style={styles.compactButtons}>
          {decreaseButton}
          {increaseButton}
        </View>
      ) : (
        increaseButton
      )}
      <SettingSheet
        isOpen={isSheetOpen}
        setting={setting}
        onSubmit={handleSubmit}
        onClose={() => setIsSheetOpen(false)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: space.stack },
  button: { borderRadius: radii.row, borderWidth: 1, borderColor: colors.outline },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: touchSizes.running,
    borderRadius: radii.row,
  },
  compactPanel: { flex: 1, gap: 0, padding: 0 },
  // The background shows through the gap and the padding as hairlines.
  compactButtons: { flexDirection: 'row', gap: 1, paddingTop: 1, backgroundColor: colors.outline },
  compactButton: { flex: 1 },
});
