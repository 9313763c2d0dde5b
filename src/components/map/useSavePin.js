import { hasPin } from '../../domain/map/geodesy';
import { useAccount } from '../../hooks/useAccount';
import { useToast } from '../../hooks/useToast';
import { updateItems } from '../../store/items';

function describePinChange(item, point) {
  if (!point) return 'Pin removed';
  return hasPin(item) ? 'Pin moved' : 'Pin dropped';
}

/** Returns `savePin(point)`, which sets the pin of `item` (null removes it) and offers Undo. */
export function useSavePin(item) {
  const account = useAccount();
  const showToast = useToast();

  function writePin(point) {
    return updateItems(account, [item.id], { lat: point?.lat ?? null, lng: point?.lng ?? null });
  }

  return async function savePin(point) {
    await writePin(point);
    account.device.haptics.notifySuccess();
    showToast({
      message: describePinChange(item, point),
      variant: point ? 'success' : 'info',
      action: { label: 'Undo', onPress: () => writePin(item) },
    });
  };
}
