import { formatDay, formatTime } from '../history/groupByDay';
import { strings } from '../localization/strings';
import type { SyncSummary } from './syncSelectors';

export interface SyncDescription {
  title: string;
  /** One or two short lines. */
  details: string[];
  canRetry: boolean;
}

/** `isSyncAvailable` is false in a build without Firebase settings. */
export function describeSyncStatus(
  summary: SyncSummary,
  isSyncAvailable: boolean,
): SyncDescription {
  const { status, accountStatus, lastSyncAt, unsentChangeCount } = summary;
  const { statusTitles, statusDetails, describeUnsentChanges } =
    strings.account;
  const title = statusTitles[status];
  if (!isSyncAvailable) {
    return { title, details: [statusDetails.unavailable], canRetry: false };
  }
  const isSignedIn = accountStatus === 'signedIn';
  const details = [
    isSignedIn ? describeLastSync(lastSyncAt) : statusDetails[accountStatus],
  ];
  if (unsentChangeCount > 0) {
    details.push(describeUnsentChanges(unsentChangeCount));
  }
  const canRetry = isSignedIn && (status === 'offline' || status === 'error');
  return { title, details, canRetry };
}

function describeLastSync(lastSyncAt: number | null): string {
  if (lastSyncAt === null) {
    return strings.account.neverSynced;
  }
  return strings.account.describeLastSync(
    formatDay(lastSyncAt, Date.now()),
    formatTime(lastSyncAt),
  );
}
