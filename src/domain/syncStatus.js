/** Returns "Synced", or what blocks sync, such as "Offline · Pending 1". */
export function describeSyncStatus({
  isOffline,
  isRestoring,
  isSessionExpired,
  blockingError,
  pendingCount,
  failedCount,
}) {
  const parts = [];
  if (isOffline) parts.push('Offline');
  else if (isSessionExpired || blockingError) parts.push('Paused');
  if (pendingCount > 0) parts.push(`Pending ${pendingCount}`);
  if (failedCount > 0) parts.push(`Failed ${failedCount}`);
  if (parts.length > 0) return parts.join(' · ');
  return isRestoring ? 'Restoring' : 'Synced';
}
