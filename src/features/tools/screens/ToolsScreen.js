import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OptionTabs } from '@/shared/components/OptionTabs';
import { PageTitle } from '@/shared/components/PageTitle';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { space } from '@/shared/theme/tokens';

import { CalorieCalculator } from '../components/CalorieCalculator';
import { GoalPaceCalculator } from '../components/GoalPaceCalculator';
import { SpeedPaceCalculator } from '../components/SpeedPaceCalculator';
import { useCalculatorInputs } from '../hooks/useCalculatorInputs';

const CALCULATORS = {
  speedPace: SpeedPaceCalculator,
  goalPace: GoalPaceCalculator,
  calories: CalorieCalculator,
};

export function ToolsScreen() {
  const { t } = useTranslation();
  const inputsQuery = useCalculatorInputs();
  const [selectedName, setSelectedName] = useState('speedPace');
  // A calculator mounts when it is first selected, then stays mounted to keep what was typed.
  const [mountedNames, setMountedNames] = useState([selectedName]);

  function handleCalculatorChange(name) {
    Keyboard.dismiss();
    setSelectedName(name);
    if (!mountedNames.includes(name)) setMountedNames([...mountedNames, name]);
  }

  return (
    <Screen>
      <PageTitle eyebrow={t('tools.eyebrow')} title={t('common.tabs.tools')} />
      <OptionTabs
        isSizedByLabel
        label={t('tools.calculator')}
        options={Object.keys(CALCULATORS).map((name) => ({
          value: name,
          label: t(`tools.${name}.name`),
        }))}
        value={selectedName}
        onChange={handleCalculatorChange}
      />
      <QueryContent query={inputsQuery}>
        {(inputs) =>
          mountedNames.map((name) => {
            const Calculator = CALCULATORS[name];
            return (
              <View key={name} style={name === selectedName ? styles.visible : styles.hidden}>
                <Calculator {...inputs} />
              </View>
            );
          })
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  visible: { gap: space.stack },
  hidden: { display: 'none' },
});
