import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/status/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SPACING } from '../../theme/metrics';

/** The outcome at the top of a ResultLayout. Screen readers announce it. */
export function ResultStamp({ title, message, ...emptyStateProps }) {
  useAnnouncement(`${title} ${message}`);
  return <EmptyState title={title} message={message} style={styles.stamp} {...emptyStateProps} />;
}

const styles = StyleSheet.create({
  stamp: { paddingBottom: SPACING.md, paddingTop: 0 },
});
