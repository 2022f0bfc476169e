import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionTabs } from '@/shared/components/OptionTabs';
import { space } from '@/shared/theme/tokens';

import { PersonalRecords } from './PersonalRecords';
import { PredictionPanel } from './PredictionPanel';
import { WeightPanel } from './WeightPanel';

const TAB_NAMES_BY_GOAL_KIND = {
  race: ['prediction', 'weight', 'records'],
  weight: ['weight', 'prediction', 'records'],
};

/** Shows one trend at a time, the goal's own first, so that the history starts on the first screen. */
export function TrendTabs({ overview: { predictionHistory, weightHistory, records } }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const tabNames = TAB_NAMES_BY_GOAL_KIND[weightHistory.goal.kind];
  const selectedName = tabNames[selectedIndex];
  return (
    <View style={styles.container}>
      <OptionTabs
        isSizedByLabel
        label={t('progress.trend.label')}
        options={tabNames.map((name, index) => ({
          value: index,
          label: t(`progress.${name}.name`),
        }))}
        value={selectedIndex}
        onChange={setSelectedIndex}
      />
      {selectedName === 'prediction' && <PredictionPanel {...predictionHistory} />}
      {selectedName === 'weight' && <WeightPanel {...weightHistory} />}
      {selectedName === 'records' && <PersonalRecords records={records} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: space.stack, marginTop: space.small },
});
