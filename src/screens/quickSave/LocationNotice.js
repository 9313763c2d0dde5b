import { Banner } from '../../components/status/Banner';
import { describeError } from '../../domain/errors';
import { formatCoordinates, formatDistance } from '../../domain/map/format';
import { useDevice } from '../../hooks/useRuntime';

const PRECISE_ACCURACY_METERS = 100;

/** The state of `location`, from useCurrentLocation, and the `position` that it found. */
export function LocationNotice({ location, position }) {
  const { system } = useDevice();
  const { isLocating, error, addLocation, removeLocation } = location;

  if (isLocating) {
    return (
      <Banner icon="locate-outline" message="Finding where you are…" onDismiss={removeLocation} />
    );
  }

  if (error) {
    const action =
      error.reason === 'blocked'
        ? { label: 'Open Settings', onPress: () => system.openSettings() }
        : { label: 'Try again', onPress: addLocation };
    return (
      <Banner
        tone="danger"
        message={describeError(error)}
        action={action}
        onDismiss={removeLocation}
      />
    );
  }

  if (!position) return null;
  const isPrecise = position.accuracyMeters <= PRECISE_ACCURACY_METERS;
  const accuracyText = formatDistance(position.accuracyMeters, system.usesMetricUnits());
  return (
    <Banner
      icon="location"
      tone={isPrecise ? 'success' : 'warning'}
      title={isPrecise ? 'Pinned where you are' : `Pinned to within ${accuracyText}`}
      message={isPrecise ? formatCoordinates(position) : 'You can move the pin after saving.'}
      onDismiss={removeLocation}
    />
  );
}
