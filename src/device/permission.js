/** Maps an Expo PermissionResponse to 'granted', 'askable' or 'blocked' (only Settings can grant it). */
export function parsePermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}
