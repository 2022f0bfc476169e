import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GOAL_SYMBOLS } from '@/shared/components/goalSymbols';
import { IconRowPanel } from '@/shared/components/IconRowPanel';
import { useScrollIntoView } from '@/shared/hooks/useScrollIntoView';
import { colors, iconSizes, radii, space } from '@/shared/theme/tokens';

const GOAL_KINDS = ['weight', 'race'];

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
      {GOAL_KINDS.map((kind) => {
        const { icon, color } = GOAL_SYMBOLS[kind];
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
