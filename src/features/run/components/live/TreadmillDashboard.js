import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { useServices } from '@/shared/hooks/useServices';

import { GuidancePanel } from './GuidancePanel';
import { LiveDistance } from './LiveDistance';
import { LiveFigureGrid } from './LiveFigureGrid';
import { RunNoticeGate } from './RunNoticeGate';
import { useLiveRun } from '../../hooks/useLiveRun';
import { TreadmillControls } from '../treadmill/TreadmillControls';

const MIN_HEIGHT_FOR_LARGE_DISTANCE = 210;
const MIN_HEIGHT_FOR_LARGE_FIGURES = 360;

export function TreadmillDashboard({ isCompact }) {
  const { recorder } = useServices();
  const settings = useLiveRun(({ speedKmh, inclinePct }) => ({ speedKmh, inclinePct }));
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <>
      <View onLayout={handleLayout} style={styles.figures}>
        <LiveDistance isLarge={height >= MIN_HEIGHT_FOR_LARGE_DISTANCE} />
        <LiveFigureGrid layout={height >= MIN_HEIGHT_FOR_LARGE_FIGURES ? 'large' : 'row'} />
      </View>
      <RunNoticeGate>
        <GuidancePanel isCompact={isCompact} />
        <TreadmillControls {...settings} isCompact={isCompact} onChange={recorder.changeSettings} />
      </RunNoticeGate>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, justifyContent: 'space-evenly' },
});
