import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '@/shared/theme/tokens';

import { ActionButton } from './ActionButton';
import { CenteredMessage } from './CenteredMessage';

/** Shows the loading and error states of `query`, and `children(data)` once it has loaded. */
export function QueryContent({ query, children: renderData }) {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <CenteredMessage
        icon={CircleAlert}
        color={colors.caution}
        title={t('common.loadFailed.title')}
        description={t('common.loadFailed.description')}
      >
        <ActionButton variant="outlined" label={t('common.retry')} onPress={query.refetch} />
      </CenteredMessage>
    );
  }
  if (query.isPending) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textLabel}
        style={styles.spinner}
      />
    );
  }
  return renderData(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.large },
});
