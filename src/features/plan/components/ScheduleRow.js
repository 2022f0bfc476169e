import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { RowChevron } from '@/shared/components/RowChevron';
import { space } from '@/shared/theme/tokens';

import { StatusTag } from './StatusTag';

/** An IconRowPanel that ends in the tag for `status` or else, if it can be pressed, a chevron. */
export function ScheduleRow({ status, ...rowProps }) {
  const { t } = useTranslation();
  const { eyebrow, title, metrics, onPress } = rowProps;
  const labelParts = [eyebrow, title, metrics, status && t(`plan.statuses.${status}`)];

  return (
    <IconRowPanel accessible aria-label={labelParts.filter(Boolean).join(', ')} {...rowProps}>
      {status && <StatusTag status={status} style={styles.tag} />}
      {!status && onPress && (
        <View style={styles.chevron}>
          <RowChevron />
        </View>
      )}
    </IconRowPanel>
  );
}

const styles = StyleSheet.create({
  // Beside the short weekday, so that the title and the metrics keep the row's whole width.
  tag: {
    position: 'absolute',
    top: space.stack,
    right: space.stack,
    paddingHorizontal: space.small,
    paddingVertical: 1,
  },
  // Gives the icon's blank sides to the metrics, which then fit one line at 320 points.
  chevron: { marginLeft: -space.card, marginRight: -space.tiny },
});
