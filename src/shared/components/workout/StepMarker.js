import { StyleSheet, View } from 'react-native';

import { radii } from '@/shared/theme/tokens';

import { getStepColor } from './getStepColor';

/** Starts the row of `step`, in the colour that it has on the speed profile. */
export function StepMarker({ step, color }) {
  return <View style={[styles.marker, { backgroundColor: getStepColor(step, color) }]} />;
}

const styles = StyleSheet.create({
  marker: { alignSelf: 'stretch', width: 4, borderRadius: radii.pill },
});
