import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/shared/components/form/FieldMessage';
import { Panel } from '@/shared/components/Panel';
import { useProfile } from '@/shared/hooks/useProfile';
import { colors, iconSizes, space } from '@/shared/theme/tokens';
import { formatPace, formatSpeed, getUnitLabel } from '@/shared/utils/formatQuantity';

import { FigureField } from './FigureField';
import { FinishTimes } from './FinishTimes';
import { ResultSentence } from './ResultSentence';
import { useSpeedPaceForm } from '../hooks/useSpeedPaceForm';

export function SpeedPaceCalculator({ raceGoal, easyKmh }) {
  const { t } = useTranslation();
  const { units } = useProfile();
  const { entry, error, speedKmh, changeSpeed, changePace } = useSpeedPaceForm({
    raceGoal,
    easyKmh,
  });
  const invalidSource = error && entry.source;
  const otherUnits = units === 'km' ? 'mi' : 'km';
  const paceLabel = t('tools.speedPace.pace');
  const paceInputs = ['minutes', 'seconds'].map((partName) => ({
    label: t(`forms.parts.${partName}`, { label: paceLabel }),
    value: entry.pace[partName],
    isInteger: true,
    onChangeText: (text) => changePace({ ...entry.pace, [partName]: text }),
  }));

  return (
    <>
      <Panel style={styles.panel}>
        <View style={styles.fields}>
          <FigureField
            label={t('tools.speed')}
            unit={getUnitLabel('speed', units)}
            inputs={[{ label: t('tools.speed'), value: entry.speed, onChangeText: changeSpeed }]}
            hasError={invalidSource === 'speed'}
          />
          <ArrowLeftRight color={colors.textLabel} size={iconSizes.small} />
          <FigureField
            label={paceLabel}
            unit={getUnitLabel('pace', units)}
            inputs={paceInputs}
            hasError={invalidSource === 'pace'}
          />
        </View>
        {speedKmh === null ? (
          <FieldMessage error={error} />
        ) : (
          <ResultSentence
            align="center"
            textKey={`tools.speedPace.otherUnits.${otherUnits}`}
            values={{
              speed: formatSpeed(speedKmh, otherUnits).text,
              pace: formatPace(speedKmh, otherUnits).value,
            }}
          />
        )}
      </Panel>
      <FinishTimes speedKmh={speedKmh} raceGoal={raceGoal} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.medium },
  fields: { flexDirection: 'row', alignItems: 'center', gap: space.small },
});
