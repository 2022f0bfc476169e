import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { groupRunsByMonth } from '@/domain/progress/periods';
import { QueryContent } from '@/shared/components/QueryContent';
import { screenContentStyle } from '@/shared/components/Screen';
import { space } from '@/shared/theme/tokens';

import { MonthHeading } from './MonthHeading';
import { RunRow } from './RunRow';

// A month's heading and two runs fill what the charts leave of the tallest screen.
const INITIAL_CELL_COUNT = 3;
const RENDERED_SCREEN_COUNT = 5;

function buildSections(runs) {
  return groupRunsByMonth(runs).map((group) => ({
    key: group.month.fromDate,
    month: group.month,
    data: group.runs,
  }));
}

/** The runs of runsQuery by month, below `children`. It loads the next page near its end. */
export function RunHistoryList({ runsQuery, children }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { data: runs = [], hasNextPage, fetchNextPage } = runsQuery;

  function handleEndReached() {
    // Cancelling a reload in progress would leave the loaded runs outdated.
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      ref={listRef}
      sections={buildSections(runs)}
      renderSectionHeader={({ section }) => <MonthHeading month={section.month} />}
      renderItem={({ item }) => <RunRow run={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<QueryContent query={runsQuery}>{() => null}</QueryContent>}
      onEndReached={handleEndReached}
      initialNumToRender={INITIAL_CELL_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list omits a container's gap when it sizes the rows that it unmounts, so rows use margins.
  content: { gap: 0 },
  header: { gap: space.stack, paddingBottom: space.small },
});
