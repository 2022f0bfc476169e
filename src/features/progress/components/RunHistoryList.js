import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { groupRunsByMonth } from '@/domain/progress/periods';
import { QueryContent } from '@/shared/components/QueryContent';
import { screenContentStyle } from '@/shared/components/Screen';
import { space } from '@/shared/theme/tokens';

import { MonthHeading } from './MonthHeading';
import { RunRow } from './RunRow';

// The history starts below the first screenful, so the first render needs few of its rows.
const INITIAL_ROW_COUNT = 5;
const RENDERED_SCREEN_COUNT = 5;

/** The runs of runsQuery by month, below `children`. It loads the next page near its end. */
export function RunHistoryList({ runsQuery, children }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { data: loadedRuns = [], hasNextPage, fetchNextPage } = runsQuery;
  const sections = groupRunsByMonth(loadedRuns).map(({ month, runs }) => ({
    key: month.fromDate,
    month,
    data: runs,
  }));

  function handleEndReached() {
    // Cancelling a reload in progress would leave the loaded runs outdated.
    if (hasNextPage) fetchNextPage({ cancelRefetch: false });
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderSectionHeader={({ section }) => <MonthHeading month={section.month} />}
      renderItem={({ item }) => <RunRow run={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={<QueryContent query={runsQuery}>{() => null}</QueryContent>}
      onEndReached={handleEndReached}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[screenContentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The list omits a container's gap when it sizes the rows that it unmounts, so rows use margins.
  content: { gap: 0 },
  header: { gap: space.stack },
});
