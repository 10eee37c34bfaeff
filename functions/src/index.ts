import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteExpiredTombstones } from './deleteExpiredTombstones';

initializeApp();

/** Each page commits on its own, so a retry after a timeout continues the purge. */
export const purgeTombstones = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: 1800, retryCount: 3 },
  () => deleteExpiredTombstones(getFirestore(), Date.now()),
);
