import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/shared/components/ActionButton';
import { CenteredMessage } from '@/shared/components/CenteredMessage';
import { Panel } from '@/shared/components/Panel';
import { colors, space } from '@/shared/theme/tokens';

export function NoRunsPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel style={styles.panel}>
      <CenteredMessage
        icon={ChartColumn}
        color={colors.brand}
        title={t('progress.empty.title')}
        description={t('progress.empty.description')}
      >
        <ActionButton
          label={t('progress.empty.startRun')}
          onPress={() => navigation.navigate('RunSetup')}
        />
      </CenteredMessage>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.medium, paddingTop: space.small, paddingBottom: 0 },
});
