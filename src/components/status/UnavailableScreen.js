import { EmptyState } from './EmptyState';
import { useGoBack } from '../../hooks/useGoBack';
import { ScrollScreen } from '../layout/ScrollScreen';
import { TopBar } from '../layout/TopBar';

/** Replaces the screen of content that was deleted or is no longer shared. It takes EmptyState's props. */
export function UnavailableScreen(emptyStateProps) {
  const goBack = useGoBack();

  return (
    <ScrollScreen header={<TopBar />}>
      <EmptyState action={{ label: 'Go back', onPress: goBack }} {...emptyStateProps} />
    </ScrollScreen>
  );
}
