import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { space } from '@/shared/theme/tokens';

import { Panel } from './Panel';

/** A panel of ListRow and SwitchRow children with a divider between each two. */
export function ListPanel({ children }) {
  return (
    <Panel style={styles.panel}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, padding: 0 },
  divider: { marginHorizontal: space.card },
});
