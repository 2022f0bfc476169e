import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { groupRunsByMonth } from '@/domain/progress/periods';
import { QueryContent } from '@/shared/components/QueryContent';
import { screenContentStyle } from '@/shared/components/Screen';
import { space } from '@/shared/theme/tokens';

import { MonthHeading } from './MonthHeading';
import { RunRow } from './RunRow';

// The history starts below the first screenful, where the list would render a whole page of rows
// in the background. It receives only this many runs until the user scrolls near them.
const INITIAL_RUN_COUNT = 4;
// Distances from the end of the list, in screen heights.
const END_THRESHOLDS = { truncated: 0.5, expanded: 2 };
const RENDERED_SCREEN_COUNT = 9;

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
  const [isTruncated, setIsTruncated] = useState(true);
  const { data: runs = [], hasNextPage, fetchNextPage } = runsQuery;

  function handleEndReached() {
    if (isTruncated) {
      setIsTruncated(false);
    } else if (hasNextPage) {
      // Cancelling a reload in progress would leave the loaded runs outdated.
      fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <SectionList
      ref={listRef}
      sections={buildSections(isTruncated ? runs.slice(0, INITIAL_RUN_COUNT) : runs)}
      renderSectionHeader={({ section }) => <MonthHeading month={section.month} />}
      renderItem={({ item }) => <RunRow run={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<QueryContent query={runsQuery}>{() => null}</QueryContent>}
      onEndReached={handleEndReached}
      onEndReachedThreshold={isTruncated ? END_THRESHOLDS.truncated : END_THRESHOLDS.expanded}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list omits a container's gap when it sizes the rows that it unmounts, so rows use margins.
  content: { gap: 0 },
  header: { gap: space.stack, paddingBottom: space.stack },
});
