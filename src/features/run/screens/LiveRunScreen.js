import { StyleSheet, View } from 'react-native';

import { Screen } from '@/shared/components/Screen';
import { useLayoutSize } from '@/shared/hooks/useLayoutSize';
import { space } from '@/shared/theme/tokens';

import { LiveRunControls } from '../components/live/LiveRunControls';
import { LiveRunTopBar } from '../components/live/LiveRunTopBar';
import { OutdoorDashboard } from '../components/live/OutdoorDashboard';
import { TreadmillDashboard } from '../components/live/TreadmillDashboard';
import { StackRedirect } from '../components/StackRedirect';
import { useRecorderState } from '../hooks/useLiveRun';

const MIN_FULL_DASHBOARD_HEIGHT = 560;

export function LiveRunScreen({ navigation }) {
  const mode = useRecorderState(({ run }) => run?.mode);
  const finishedRunId = useRecorderState((state) => state.finishedRunId);
  const [{ height }, handleLayout] = useLayoutSize();

  if (!mode) {
    const summaryRoute = { name: 'RunSummary', params: { runId: finishedRunId, isNew: true } };
    return <StackRedirect route={finishedRunId && summaryRoute} />;
  }

  const Dashboard = mode === 'treadmill' ? TreadmillDashboard : OutdoorDashboard;
  const isCompact = height > 0 && height < MIN_FULL_DASHBOARD_HEIGHT;
  return (
    <Screen
      isScrollable={false}
      topBar={<LiveRunTopBar onMinimize={navigation.goBack} />}
      footer={<LiveRunControls isCompact={isCompact} />}
    >
      <View onLayout={handleLayout} style={styles.dashboard}>
        <Dashboard isCompact={isCompact} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dashboard: { flex: 1, gap: space.stack, paddingHorizontal: space.gutter },
});
