import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { space } from '@/shared/theme/tokens';
import { preventBreaksAfterNumbers } from '@/shared/utils/formatText';

import { PanelHeader } from './PanelHeader';
import { PanelSection, SectionedPanel } from './SectionedPanel';

/**
 * Says how a goal ended and offers a new one. primaryAction, `{ label, onPress }`, goes before that
 * offer, and `children` are the panel's footer.
 */
export function GoalOutcomePanel({ accent, description, primaryAction, children, ...headerProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionedPanel accent={accent}>
      <PanelSection>
        <PanelHeader accent={accent} {...headerProps} />
        <AppText>{preventBreaksAfterNumbers(description)}</AppText>
        <View style={styles.actions}>
          {primaryAction && (
            <ActionButton size="minimum" accent={accent} style={styles.action} {...primaryAction} />
          )}
          <ActionButton
            size="minimum"
            variant="outlined"
            label={t('home.goal.setNew')}
            onPress={() => navigation.navigate('EditGoal')}
            style={styles.action}
          />
        </View>
      </PanelSection>
      {children}
    </SectionedPanel>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small, marginTop: space.tiny },
  action: { flexGrow: 1 },
});
