import { StyleSheet, View } from 'react-native';

import { radii, space } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Panel } from './Panel';

/**
 * A row-sized panel: an icon disc, then an uppercase `eyebrow`, a `title`, a monospaced `metrics`
 * line and a `description` (all but the title optional), then `children`. isHighlighted tints the
 * panel and fills the disc with `color`. titleAccessory ends the title's line.
 */
export function IconRowPanel({
  icon,
  color,
  isHighlighted = false,
  eyebrow,
  title,
  titleVariant = 'rowTitle',
  titleAccessory,
  metrics,
  description,
  style,
  children,
  ...panelProps
}) {
  const accent = isHighlighted ? color : undefined;
  return (
    <Panel accent={accent} style={[styles.panel, style]} {...panelProps}>
      <IconDisc icon={icon} color={color} isFilled={isHighlighted} />
      <View style={styles.texts}>
        {eyebrow && (
          <AppText variant="label" color={accent}>
            {eyebrow}
          </AppText>
        )}
        <View style={styles.titleLine}>
          <AppText variant={titleVariant} style={styles.title}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {metrics && <AppText variant="mono">{metrics}</AppText>}
        {description && <AppText variant="note">{description}</AppText>}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingHorizontal: 14,
    paddingVertical: space.medium,
    borderRadius: radii.row,
  },
  texts: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.small,
  },
  title: { flexShrink: 1, maxWidth: '100%' },
});
