import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { useScrollIntoView } from '@/shared/hooks/useScrollIntoView';
import { colors, iconSizes, radii, space } from '@/shared/theme/tokens';

const GOAL_KINDS = [
  { kind: 'weight', icon: Flame, color: colors.caution },
  { kind: 'race', icon: Flag, color: colors.brand },
];

export function GoalKindCards({ value, onChange }) {
  const { t } = useTranslation();
  const [groupRef, scrollIntoView] = useScrollIntoView();

  function handleSelect(kind) {
    onChange(kind);
    // On a short screen, the fields that appear under the cards would otherwise go unnoticed.
    scrollIntoView();
  }

  return (
    <View ref={groupRef} role="radiogroup" aria-label={t('profile.goal.kind')} style={styles.group}>
      {GOAL_KINDS.map(({ kind, icon, color }) => {
        const isSelected = kind === value;
        const SelectionIcon = isSelected ? CircleCheck : Circle;
        const title = t(`profile.goal.kinds.${kind}.title`);
        const description = t(`profile.goal.kinds.${kind}.description`);
        return (
          <IconRowPanel
            key={kind}
            role="radio"
            aria-checked={isSelected}
            aria-label={title}
            accessibilityHint={description}
            icon={icon}
            color={color}
            isHighlighted={isSelected}
            title={title}
            description={description}
            onPress={() => handleSelect(kind)}
            style={[styles.card, isSelected && { borderColor: color }]}
          >
            <SelectionIcon color={isSelected ? color : colors.textLabel} size={iconSizes.medium} />
          </IconRowPanel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.stack },
  card: { paddingHorizontal: space.card, paddingVertical: space.card, borderRadius: radii.card },
});
