import type { IconName } from '../../../../src/components/shared/Icon';
import type { SyncStatus } from '../../../../src/sync/syncSlice';

export const SYNC_STATUS_ICONS: Record<SyncStatus, IconName> = {
  idle: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'wifi-off',
  error: 'cloud-alert-outline',
  noAccount: 'cloud-off-outline',
};
