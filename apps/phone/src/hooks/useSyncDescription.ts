import { useAppSelector } from '../../../../src/hooks/useStore';
import { usePhoneServices } from '../../../../src/services/ServicesContext';
import {
  describeSyncStatus,
  type SyncDescription,
} from '../../../../src/sync/describeSyncStatus';
import { selectSyncSummary } from '../../../../src/sync/syncSelectors';
import type { SyncStatus } from '../../../../src/sync/syncSlice';
import type { IconTileProps } from '../components/IconTile';

const STATUS_ICONS: Record<SyncStatus, IconTileProps> = {
  idle: { icon: 'cloud-check-outline', color: 'success' },
  syncing: { icon: 'cloud-sync-outline', color: 'accent' },
  offline: { icon: 'cloud-off-outline', color: 'onWarningContainer' },
  error: { icon: 'cloud-alert-outline', color: 'danger' },
  noAccount: { icon: 'cloud-off-outline', color: 'secondaryText' },
};

/** The sync status in words, with its icon. */
export function useSyncDescription(): SyncDescription & IconTileProps {
  const summary = useAppSelector(selectSyncSummary);
  const isSyncAvailable = usePhoneServices().loadFirebase !== null;
  return {
    ...describeSyncStatus(summary, isSyncAvailable),
    ...STATUS_ICONS[summary.status],
  };
}
