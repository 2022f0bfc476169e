import { Animated, StyleSheet, View } from 'react-native';

import { useAnimatedNumber } from '@/shared/hooks/useAnimatedNumber';
import { colors, radii } from '@/shared/theme/tokens';

import { ListRow } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;
const SLIDE_DURATION_MS = 160;

/** The whole row is the switch. It is drawn here because Android's own is stock Material. */
export function SwitchRow({ icon, title, description, isOn, onChange }) {
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const translateX = useAnimatedNumber(thumbOffset, {
    initialValue: thumbOffset,
    durationMs: SLIDE_DURATION_MS,
    useNativeDriver: true,
  });
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={description}
      icon={icon}
      title={title}
      description={description}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, { backgroundColor: isOn ? colors.positive : colors.inactive }]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textPrimary,
  },
});
