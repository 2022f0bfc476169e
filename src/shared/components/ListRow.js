import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, space } from '@/shared/theme/tokens';

import { AppText } from './AppText';
import { RowChevron } from './RowChevron';
import { Touchable } from './Touchable';

/** A row of a ListPanel. With onPress it is a button, and ends in `children` or else a chevron. */
export function ListRow({
  icon: Icon,
  title,
  description,
  detail,
  isDisabled = false,
  color = isDisabled ? colors.textLabel : undefined,
  onPress,
  children,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const chevron = onPress && !isDisabled && <RowChevron />;
  return (
    <Container
      accessible
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...containerProps}
    >
      {Icon && <Icon color={color ?? colors.textSecondary} size={iconSizes.medium} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
          {detail && <AppText variant="note">{detail}</AppText>}
        </View>
        {description && <AppText variant="note">{description}</AppText>}
      </View>
      {children ?? chevron}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 56,
    paddingHorizontal: space.card,
    paddingVertical: space.stack,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.medium,
  },
});
