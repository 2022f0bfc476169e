import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveRunBar } from '@/features/run/components/ActiveRunBar';
import { AppText } from '@/shared/components/AppText';
import { Touchable } from '@/shared/components/Touchable';
import { colors, radii, space, touchSizes } from '@/shared/theme/tokens';

const ICON_SIZE = 22;

// Memoised, so that a tab change re-renders only the two buttons whose selection changes.
const TabButton = memo(function TabButton({ route, title, Icon, isSelected, navigation }) {
  function handlePress() {
    // The event lets a list that is already showing scroll to its top.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <Touchable
      role="tab"
      aria-label={title}
      aria-selected={isSelected}
      onPress={handlePress}
      style={styles.tab}
    >
      <Icon color={isSelected ? colors.brand : colors.textLabel} size={ICON_SIZE} />
      <AppText
        variant="label"
        color={isSelected ? colors.textPrimary : colors.textLabel}
        // Five labels fit a 320-point screen only at their base size.
        allowFontScaling={false}
        style={styles.label}
      >
        {title}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, descriptors, navigation, insets }) {
  return (
    <View>
      <ActiveRunBar />
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom + space.tiny }]}>
        {state.routes.map((route, routeIndex) => (
          <TabButton
            key={route.key}
            route={route}
            title={descriptors[route.key].options.title}
            Icon={descriptors[route.key].options.Icon}
            isSelected={routeIndex === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: space.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: touchSizes.main,
    borderRadius: radii.control,
  },
  label: { fontSize: 10, letterSpacing: 0.6 },
});
