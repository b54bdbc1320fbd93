/** The icon and palette colour of each result of `selectSyncState`. */
export const SYNC_STATE_ICONS = {
  local: {icon: 'cellphone', color: 'textMuted'},
  synced: {icon: 'cloud-check-outline', color: 'textMuted'},
  syncing: {icon: 'cloud-sync-outline', color: 'info'},
  conflict: {icon: 'alert-outline', color: 'warning'},
  paused: {icon: 'pause-circle-outline', color: 'warning'},
  failed: {icon: 'cloud-alert-outline', color: 'danger'},
  unavailable: {icon: 'cloud-off-outline', color: 'textMuted'},
};
