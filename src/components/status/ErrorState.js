import { EmptyState } from './EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** An EmptyState for a failed load, with a "Try again" button when `onRetry` is given. */
export function ErrorState({ title = 'That didn’t load.', onRetry, ...emptyStateProps }) {
  useAnnouncement(title);

  return (
    <EmptyState
      title={title}
      icon="alert-outline"
      stampText="Return to sender"
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: () => onRetry() }}
      {...emptyStateProps}
    />
  );
}
