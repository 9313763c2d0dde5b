import { UnavailableScreen } from '../../components/status/UnavailableScreen';

/** Replaces any screen of an item that is no longer on this phone. */
export function ItemGoneScreen() {
  return (
    <UnavailableScreen
      icon="footsteps-outline"
      stampText="No longer here"
      title="This save is gone."
      accent="gone."
      message="It was deleted, or is no longer shared."
    />
  );
}
