import { StyleSheet } from 'react-native';

import { IconRowPanel } from './IconRowPanel';

/** Stands in for content that does not exist yet. `description` names the next step. */
export function PlaceholderPanel({ icon, title, description }) {
  return <IconRowPanel icon={icon} title={title} description={description} style={styles.panel} />;
}

const styles = StyleSheet.create({
  panel: { borderStyle: 'dashed' },
});
