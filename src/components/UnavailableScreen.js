import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';
import { TopBar } from './TopBar';
import { useGoBack } from '../hooks/useGoBack';

/** Replaces the screen of content that was deleted or is no longer shared. It takes EmptyState's props. */
export function UnavailableScreen(emptyStateProps) {
  const goBack = useGoBack();

  return (
    <ScrollScreen header={<TopBar />}>
      <EmptyState action={{ label: 'Go back', onPress: goBack }} {...emptyStateProps} />
    </ScrollScreen>
  );
}
