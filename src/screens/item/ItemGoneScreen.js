import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/ScrollScreen';
import { TopBar } from '../../components/TopBar';
import { useGoBack } from '../../hooks/useGoBack';

/** Stands in for any screen of an item that is no longer on this phone. */
export function ItemGoneScreen() {
  const goBack = useGoBack();

  return (
    <ScrollScreen header={<TopBar />}>
      <EmptyState
        icon="footsteps-outline"
        stampText="No longer here"
        title="This save is gone."
        accent="gone."
        message="It was deleted, or is no longer shared."
        action={{ label: 'Go back', onPress: goBack }}
      />
    </ScrollScreen>
  );
}
